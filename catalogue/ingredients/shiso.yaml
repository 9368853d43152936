id: shiso
name: { en: "green shiso leaves", ja: "大葉" }
aliases: ["おおば", "青じそ", "しそ", "perilla"]
category: produce
where:
  en: "Any supermarket, all year. Ten leaves weigh about 7 g."
  ja: "一年中スーパーにあります。10枚で約7gです。"
asOf: "2027-01"

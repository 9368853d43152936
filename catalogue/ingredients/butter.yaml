id: butter
name: { en: "unsalted butter", ja: "食塩不使用バター" }
aliases: ["無塩バター"]
category: dairy_eggs
allergens: [milk]
where:
  en: "Any supermarket. Butter is salted unless the box says 食塩不使用."
  ja: "スーパーの乳製品売り場に。「食塩不使用」の表示を確かめます。"
asOf: "2027-01"

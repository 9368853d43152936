id: orange
name: { en: "orange", ja: "オレンジ" }
plural: "oranges"
aliases: ["ネーブル", "navel orange"]
category: produce
where:
  en: "Any supermarket. Japanese navels, in season from January to March, are the ones for zest."
  ja: "スーパーの果物売り場に。皮を使うなら、1〜3月ごろの国産ネーブルを選びます。"
asOf: "2027-01"

id: feta
name: { en: "feta", ja: "フェタ" }
aliases: ["フェタチーズ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Import shops and some larger supermarkets. Take a plain block, not cubes in herb oil."
  ja: "輸入食品店や一部の大きなスーパーに。ハーブオイル漬けではなく、プレーンのブロックを選びます。"
asOf: "2027-01"

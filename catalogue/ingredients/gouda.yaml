id: gouda
name: { en: "young Gouda", ja: "ゴーダ" }
aliases: ["ゴーダチーズ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
where:
  en: "The supermarket cheese counter. Take a natural wedge, not processed slices."
  ja: "スーパーのチーズ売り場に。プロセスチーズではなく、ナチュラルチーズのブロックを選びます。"
asOf: "2027-01"

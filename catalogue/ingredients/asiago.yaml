id: asiago
name: { en: "young Asiago", ja: "アジアーゴ" }
aliases: ["チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Cheese shops. The young one is labelled fresco or pressato."
  ja: "チーズ専門店に。若いものはフレスコ、またはプレッサートと表示されます。"
asOf: "2027-01"

id: montasio
name: { en: "Montasio", ja: "モンタージオ" }
aliases: ["モンタジオ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: mail_order
where:
  en: "From online cheese specialists. Fresco is the young one and mezzano the medium-aged."
  ja: "チーズ専門店の通販で。若いものはフレスコ、中熟成はメッザーノと呼ばれます。"
asOf: "2027-01"

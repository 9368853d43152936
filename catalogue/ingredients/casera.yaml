id: casera
name: { en: "Valtellina Casera", ja: "カゼーラ" }
aliases: ["ヴァルテッリーナ・カゼーラ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: mail_order
where:
  en: "Occasionally from online cheese specialists; ask for a young one."
  ja: "チーズ専門店の通販に入ることがあります。熟成の若いものを選びます。"
asOf: "2027-01"

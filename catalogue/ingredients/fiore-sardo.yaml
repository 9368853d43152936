id: fiore-sardo
name: { en: "Fiore Sardo", ja: "フィオーレ・サルド" }
aliases: ["ペコリーノ", "pecorino", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: mail_order
where:
  en: "A Sardinian sheep's cheese, from online cheese specialists."
  ja: "サルデーニャの羊乳チーズ。チーズ専門店の通販で探します。"
asOf: "2027-01"

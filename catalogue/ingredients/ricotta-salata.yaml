id: ricotta-salata
name: { en: "ricotta salata", ja: "リコッタ・サラータ" }
aliases: ["塩漬けリコッタ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: mail_order
where:
  en: "From online cheese specialists. It is hard enough to grate, and fresh ricotta is no replacement."
  ja: "チーズ専門店の通販で。すりおろせる硬さのもので、フレッシュのリコッタでは代用できません。"
asOf: "2027-01"

id: savoy-cabbage
name: { en: "Savoy cabbage", ja: "ちりめんキャベツ" }
aliases: ["サボイキャベツ", "縮緬キャベツ", "verza"]
category: produce
tier: mail_order
where:
  en: "From growers of European vegetables and at farm shops, November to March."
  ja: "11〜3月に、西洋野菜の農家の通販や直売所で。"
asOf: "2027-01"

id: renetta-apple
name: { en: "Renetta or other cooking apples", ja: "レネッタ種などの調理用りんご" }
aliases: ["reinette", "Bramley", "ブラムリー", "レネッタ", "りんご", "林檎"]
category: produce
tier: mail_order
where:
  en: "Renetta itself is very rare in Japan. Orchards in Nagano and Hokkaido post Bramley and similar cooking apples in autumn."
  ja: "レネッタ種は国内ではごくまれです。秋に長野や北海道の果樹園が、ブラムリーなどの調理用品種を通販しています。"
asOf: "2027-01"

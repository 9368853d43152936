id: blood-orange
name: { en: "blood orange", ja: "ブラッドオレンジ" }
plural: "blood oranges"
aliases: ["タロッコ", "Tarocco", "オレンジ"]
category: produce
tier: import_shop
where:
  en: "Fruit shops and growers online. Tarocco from Ehime is in season from about March to May."
  ja: "果物店や産地の通販で。愛媛産のタロッコは3〜5月ごろが旬です。"
asOf: "2027-01"

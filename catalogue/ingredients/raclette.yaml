id: raclette
name: { en: "raclette cheese", ja: "ラクレット" }
aliases: ["ラクレットチーズ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Import shops and cheese counters, above all in winter. Hokkaido makes it too."
  ja: "輸入食品店やチーズ専門店に、冬は特によく並びます。北海道産もあります。"
asOf: "2027-01"

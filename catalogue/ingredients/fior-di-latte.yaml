id: fior-di-latte
name: { en: "fior di latte", ja: "フィオル・ディ・ラッテ" }
aliases: ["モッツァレラ", "mozzarella", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Italian cow's-milk mozzarella, chilled or frozen, at cheese and import shops."
  ja: "イタリアの牛乳製モッツァレラ。チーズ専門店や輸入食品店に、冷蔵か冷凍であります。"
asOf: "2027-01"

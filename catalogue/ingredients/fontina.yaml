id: fontina
name: { en: "Fontina", ja: "フォンティーナ" }
aliases: ["フォンティナ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Cheese shops and department-store counters. Look for the one from Valle d'Aosta."
  ja: "チーズ専門店や百貨店のチーズ売り場に。ヴァッレ・ダオスタ産を選びます。"
asOf: "2027-01"

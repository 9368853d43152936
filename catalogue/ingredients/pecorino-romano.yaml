id: pecorino-romano
name: { en: "Pecorino Romano", ja: "ペコリーノ・ロマーノ" }
aliases: ["チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Import food shops and department-store cheese counters sell it by the wedge."
  ja: "輸入食品店や百貨店のチーズ売り場にブロックがあります。"
asOf: "2027-01"

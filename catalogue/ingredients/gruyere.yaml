id: gruyere
name: { en: "young Gruyère", ja: "グリュイエール" }
aliases: ["グリエール", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
tier: import_shop
where:
  en: "Import shops and the better supermarket cheese counters."
  ja: "輸入食品店や、品ぞろえのよいスーパーのチーズ売り場に。"
asOf: "2027-01"

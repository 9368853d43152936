id: spaghetti
name: { en: "spaghetti", ja: "スパゲッティ" }
aliases: ["スパゲティ", "パスタ", "pasta"]
category: dry_goods
allergens: [wheat]
where:
  en: "In every supermarket. Bronze-cut, 1.8 mm or thicker, holds a sauce best."
  ja: "どのスーパーにもあります。表面がざらついたブロンズダイス製の1.8mm以上がおすすめです。"
asOf: "2027-01"

id: cream-35
name: { en: "35% dairy cream", ja: "乳脂肪35%の生クリーム" }
aliases: ["なまくりーむ", "whipping cream"]
category: dairy_eggs
allergens: [milk]

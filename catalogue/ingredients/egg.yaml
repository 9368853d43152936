id: egg
name: { en: "egg", ja: "卵" }
aliases: ["たまご", "玉子", "卵黄", "らんおう", "yolk"]
category: dairy_eggs
plural: "eggs"
allergens: [egg]

id: butter
name: { en: "unsalted butter", ja: "食塩不使用バター" }
aliases: ["無塩バター"]
category: dairy_eggs
allergens: [milk]

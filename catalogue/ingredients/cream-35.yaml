id: cream-35
name: { en: "35% dairy cream", ja: "乳脂肪35%の生クリーム" }
aliases: ["なまくりーむ", "whipping cream"]
category: dairy_eggs
allergens: [milk]
where:
  en: "Any supermarket. Look for pure dairy cream of 35 or 36% fat, with no vegetable oil."
  ja: "どのスーパーにもあります。種類別「クリーム」で、乳脂肪35〜36%のものを選びます。"
asOf: "2027-01"

id: egg
name: { en: "egg", ja: "卵" }
aliases: ["たまご", "玉子", "卵黄", "らんおう", "yolk"]
category: dairy_eggs
plural: "eggs"
allergens: [egg]
where:
  en: "Any supermarket. The date on a Japanese pack is the limit for eating the eggs raw."
  ja: "どのスーパーにもあります。パックの賞味期限は、生で食べられる期限です。"
asOf: "2027-01"

id: baguette
name: { en: "baguette", ja: "バゲット" }
aliases: ["パン", "bread", "フランスパン"]
category: bakery
allergens: [wheat]
where:
  en: "On the bread shelf of almost every supermarket."
  ja: "ほとんどのスーパーのパン売り場にあります。"
asOf: "2027-01"

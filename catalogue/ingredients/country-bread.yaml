id: country-bread
name: { en: "country bread", ja: "カンパーニュ" }
aliases: ["パン", "bread", "pain de campagne"]
category: bakery
allergens: [wheat]
where:
  en: "Bakeries, including those inside supermarkets. Choose a plain loaf without sugar or fat."
  ja: "ベーカリーやスーパーのパン売り場に。砂糖や油脂の入らないものを選びます。"
asOf: "2027-01"

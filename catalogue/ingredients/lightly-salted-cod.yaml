id: lightly-salted-cod
name: { en: "lightly salted cod", ja: "甘塩たら" }
aliases: ["あまじおたら", "鱈", "塩たら"]
category: meat_fish
allergens: [fish]
where:
  en: "On most supermarket fish counters, above all in winter."
  ja: "多くのスーパーの鮮魚売り場に。冬はとくに豊富です。"
asOf: "2027-01"

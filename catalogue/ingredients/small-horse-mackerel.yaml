id: small-horse-mackerel
name: { en: "small horse mackerel", ja: "小アジ" }
aliases: ["こあじ", "小鯵", "豆アジ", "aji"]
category: meat_fish
allergens: [fish]
where:
  en: "The fish counter, sold by the tray for nanbanzuke."
  ja: "スーパーの鮮魚売り場に、南蛮漬け用としてパックで並びます。"
asOf: "2027-01"

id: sea-bream-fillet
name: { en: "sea bream fillets", ja: "真鯛の切り身" }
aliases: ["まだい", "たい"]
category: meat_fish
allergens: [fish]
where:
  en: "In every supermarket. Choose pieces with skin and some bone."
  ja: "どのスーパーにもあります。皮と骨のついたものを選びます。"
asOf: "2027-01"

id: tinned-tuna
name: { en: "tuna in oil", ja: "ツナのオイル漬け" }
aliases: ["ツナ缶", "まぐろ", "canned tuna"]
category: dry_goods
allergens: [fish]
where:
  en: "In every supermarket. Choose solid tuna with no added broth."
  ja: "どのスーパーにもあります。調味液の少ないブロック状のものを選びます。"
asOf: "2027-01"

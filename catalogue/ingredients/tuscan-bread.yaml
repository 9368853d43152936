id: tuscan-bread
name: { en: "unsalted Tuscan bread", ja: "パーネ・トスカーノ" }
aliases: ["pane sciocco", "塩なしパン", "しおなしパン"]
category: bakery
tier: mail_order
allergens: [wheat]
where:
  en: "A few Italian-style bakeries make it, and some send it frozen."
  ja: "イタリアパンを焼く一部のベーカリーで。冷凍の通販もあります。"
asOf: "2027-01"

id: asari
name: { en: "live asari clams", ja: "活あさり" }
aliases: ["あさり", "アサリ", "浅蜊", "ボンゴレ", "Manila clams", "vongole"]
category: meat_fish
allergens: [shellfish]
where:
  en: "The fish counter of any supermarket; plumpest in spring and autumn."
  ja: "スーパーの鮮魚売り場に。春と秋に身が太ります。"
asOf: "2027-01"

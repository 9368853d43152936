id: hamaguri
name: { en: "small live hamaguri clams", ja: "小ぶりの活はまぐり" }
aliases: ["はまぐり", "ハマグリ", "蛤", "hard clams"]
category: meat_fish
allergens: [shellfish]
where:
  en: "Supermarket fish counters, most often from late winter to spring."
  ja: "スーパーの鮮魚売り場に。冬の終わりから春に多く出回ります。"
asOf: "2027-01"

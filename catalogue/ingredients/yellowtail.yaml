id: yellowtail
name: { en: "yellowtail steaks", ja: "ぶりの切り身" }
aliases: ["鰤", "buri", "amberjack"]
category: meat_fish
allergens: [fish]
where:
  en: "On every fish counter. Choose the leaner back cut."
  ja: "どの鮮魚売り場にもあります。脂の少ない背側を選びます。"
asOf: "2027-01"

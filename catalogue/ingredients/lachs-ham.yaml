id: lachs-ham
name: { en: "Japanese lachs ham", ja: "ラックスハム" }
aliases: ["生ハム", "なまはむ", "豚肉"]
category: meat_fish
where:
  en: "The moist, briefly cured ham sold as nama-hamu in any supermarket."
  ja: "スーパーで「生ハム」として売られる、熟成の短いしっとりしたハムです。"
asOf: "2027-01"

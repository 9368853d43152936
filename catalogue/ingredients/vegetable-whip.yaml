id: vegetable-whip
name: { en: "vegetable whipping cream", ja: "植物性ホイップ" }
aliases: ["ホイップ", "しょくぶつせいほいっぷ"]
category: dairy_eggs
allergens: [milk]
where:
  en: "Beside the dairy cream in any supermarket. It still contains milk."
  ja: "スーパーの生クリームの隣に。植物性でも乳成分を含みます。"
asOf: "2027-01"

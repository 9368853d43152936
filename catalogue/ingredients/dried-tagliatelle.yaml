id: dried-tagliatelle
name: { en: "dried egg tagliatelle", ja: "乾燥タリアテッレ" }
aliases: ["かんそうたりあてっれ", "フェットチーネ", "fettuccine"]
category: dry_goods
allergens: [wheat, egg]
where:
  en: "In nests at larger supermarkets, often as fettuccine."
  ja: "大きめのスーパーに、丸めた形で並びます。フェットチーネの名前でも売られています。"
asOf: "2027-01"

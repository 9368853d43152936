id: cream-cheese
name: { en: "cream cheese", ja: "クリームチーズ" }
category: dairy_eggs
allergens: [milk]
where: { en: "Any supermarket. Choose a plain, soft one.", ja: "どのスーパーにもあります。やわらかいプレーンタイプを選びます。" }
asOf: "2027-01"

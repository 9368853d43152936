id: sweet-chocolate
name: { en: "ordinary plain chocolate", ja: "ブラックの板チョコ" }
aliases: ["semisweet chocolate", "いたチョコ"]
category: dry_goods
allergens: [milk]
where: { en: "Any supermarket or convenience store.", ja: "スーパーやコンビニの菓子売り場に。" }
asOf: "2027-01"

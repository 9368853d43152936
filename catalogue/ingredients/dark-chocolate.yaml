id: dark-chocolate
name: { en: "70% dark chocolate", ja: "カカオ70%のチョコレート" }
aliases: ["bittersweet chocolate", "ビターチョコレート", "ダークチョコレート", "ハイカカオ"]
category: dry_goods
allergens: [milk]
where:
  en: "With the confectionery. Bars of 65 to 75% cocoa all work; most made in Japan contain milk."
  ja: "スーパーの菓子売り場に。カカオ分65〜75%なら使えます。国産品の多くは乳成分を含みます。"
asOf: "2027-01"

id: tinned-tomato
name: { en: "tinned whole tomatoes", ja: "ホールトマト缶" }
aliases: ["canned tomatoes", "とまと"]
category: dry_goods
where:
  en: "In every supermarket. Whole plum tomatoes are riper than the diced kind."
  ja: "どのスーパーにもあります。カットよりホールのほうが果肉が熟しています。"
asOf: "2027-01"

id: strong-flour
name: { en: "strong wheat flour", ja: "強力粉" }
aliases: ["きょうりきこ", "小麦粉", "こむぎこ", "bread flour"]
category: dry_goods
allergens: [wheat]
where:
  en: "In every supermarket, labelled kyōrikiko (強力粉)."
  ja: "どのスーパーでも粉類の棚にあります。"
asOf: "2027-01"

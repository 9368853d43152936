id: soft-flour
name: { en: "soft wheat flour", ja: "薄力粉" }
aliases: ["はくりきこ", "小麦粉", "こむぎこ", "cake flour"]
category: dry_goods
allergens: [wheat]
staple: true
where:
  en: "In every supermarket, labelled hakurikiko (薄力粉)."
  ja: "どのスーパーでも粉類の棚にあります。"
asOf: "2027-01"

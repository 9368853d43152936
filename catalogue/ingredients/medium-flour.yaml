id: medium-flour
name: { en: "medium wheat flour", ja: "中力粉" }
aliases: ["ちゅうりきこ", "小麦粉", "こむぎこ", "plain flour", "all-purpose flour"]
category: dry_goods
allergens: [wheat]
where:
  en: "On the supermarket flour shelf as chūrikiko (中力粉), often sold for udon."
  ja: "スーパーの粉類の棚に。「うどん粉」の名前で並ぶこともあります。"
asOf: "2027-01"

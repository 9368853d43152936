id: japanese-rice
name: { en: "Japanese rice", ja: "日本米" }
aliases: ["にほんまい", "米", "こめ", "白米", "short-grain rice"]
category: dry_goods
where:
  en: "Any supermarket. A less sticky variety, and not new-crop, is best for risotto."
  ja: "スーパーの米売り場に。リゾットには、新米を避け、粘りの少ない品種が向きます。"
asOf: "2027-01"

id: ground-almonds
name: { en: "ground almonds", ja: "アーモンドプードル" }
aliases: ["almond flour", "almond meal", "アーモンドパウダー"]
category: dry_goods
allergens: [almond]
where:
  en: "On the baking shelf. Check that it is all almond, with no starch or soya."
  ja: "スーパーの製菓売り場に。でんぷんや大豆の入らない、アーモンド100%のものを選びます。"
asOf: "2027-01"

id: almonds
name: { en: "raw skin-on almonds", ja: "皮つき生アーモンド" }
aliases: ["mandorle", "なまアーモンド", "ホールアーモンド"]
category: dry_goods
tier: import_shop
allergens: [almond]
where:
  en: "Baking suppliers, and some larger supermarkets' baking shelves."
  ja: "製菓材料店で。大型スーパーの製菓売り場に並ぶこともあります。"
asOf: "2027-01"

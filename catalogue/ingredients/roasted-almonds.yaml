id: roasted-almonds
name: { en: "unsalted roasted almonds", ja: "素焼きアーモンド" }
aliases: ["すやきアーモンド", "無塩アーモンド"]
category: dry_goods
allergens: [almond]
where:
  en: "With the nuts and snacks. Choose a bag with no salt or oil."
  ja: "スーパーのナッツ売り場に。食塩・油不使用のものを選びます。"
asOf: "2027-01"

id: penne
name: { en: "penne rigate", ja: "ペンネ" }
aliases: ["ペンネ・リガーテ", "パスタ", "pasta"]
category: dry_goods
allergens: [wheat]
where: { en: "Any supermarket. Avoid the quick-cooking kind.", ja: "スーパーのパスタ売り場に。早ゆでタイプは避けます。" }
asOf: "2027-01"

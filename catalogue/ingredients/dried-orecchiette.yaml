id: dried-orecchiette
name: { en: "dried orecchiette", ja: "乾燥オレキエッテ" }
aliases: ["かんそうおれきえって", "パスタ", "pasta"]
category: dry_goods
allergens: [wheat]
tier: import_shop
where: { en: "Import food shops.", ja: "輸入食品店のパスタ売り場に。" }
asOf: "2027-01"

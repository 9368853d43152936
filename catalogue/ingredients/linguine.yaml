id: linguine
name: { en: "linguine", ja: "リングイネ" }
aliases: ["リングイーネ", "trenette", "パスタ"]
category: dry_goods
allergens: [wheat]
where: { en: "The pasta shelf of most supermarkets.", ja: "多くのスーパーのパスタ売り場に。" }
asOf: "2027-01"

id: rigatoni
name: { en: "rigatoni", ja: "リガトーニ" }
aliases: ["パスタ", "マッケローニ", "pasta"]
category: dry_goods
allergens: [wheat]
tier: import_shop
where: { en: "Import food shops and some larger supermarkets.", ja: "輸入食品店や、一部の大きなスーパーに。" }
asOf: "2027-01"

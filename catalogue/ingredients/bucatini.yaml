id: bucatini
name: { en: "bucatini", ja: "ブカティーニ" }
aliases: ["パスタ"]
category: dry_goods
tier: import_shop
allergens: [wheat]
where: { en: "Import shops with a good pasta shelf.", ja: "パスタの種類が多い輸入食品店で。" }
asOf: "2027-01"

id: baking-powder
name: { en: "baking powder", ja: "ベーキングパウダー" }
aliases: ["lievito per dolci", "ふくらし粉"]
category: dry_goods

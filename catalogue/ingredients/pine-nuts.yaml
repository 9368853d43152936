id: pine-nuts
name: { en: "pine nuts", ja: "松の実" }
aliases: ["まつのみ"]
category: dry_goods
allergens: [pine_nut]

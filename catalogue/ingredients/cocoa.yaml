id: cocoa
name: { en: "unsweetened cocoa", ja: "純ココア" }
aliases: ["ココアパウダー", "じゅんここあ", "cocoa powder"]
category: dry_goods

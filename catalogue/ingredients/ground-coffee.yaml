id: ground-coffee
name: { en: "dark-roast ground coffee", ja: "深煎りのコーヒー粉" }
aliases: ["コーヒー", "珈琲", "こーひー", "エスプレッソ", "espresso"]
category: dry_goods

id: lemon
name: { en: "unwaxed lemon", ja: "国産レモン" }
aliases: ["れもん", "檸檬"]
category: produce
plural: "unwaxed lemons"

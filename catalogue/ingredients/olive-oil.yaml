id: olive-oil
name: { en: "extra-virgin olive oil", ja: "EXVオリーブオイル" }
aliases: ["エクストラバージンオリーブオイル", "オリーブ油"]
category: seasonings
staple: true

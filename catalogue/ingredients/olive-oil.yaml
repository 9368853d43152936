id: olive-oil
name: { en: "extra-virgin olive oil", ja: "エクストラバージンオリーブオイル" }
aliases: ["オリーブ油"]
category: seasonings
staple: true

id: frying-oil
name: { en: "frying oil", ja: "揚げ油" }
aliases: ["あげあぶら", "サラダ油", "vegetable oil"]
category: seasonings
staple: true

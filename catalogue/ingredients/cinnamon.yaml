id: cinnamon
name: { en: "ground cinnamon", ja: "シナモンパウダー" }
aliases: ["cannella", "シナモン", "肉桂"]
category: seasonings

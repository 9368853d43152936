id: white-wine
name: { en: "dry white wine", ja: "辛口の白ワイン" }
aliases: ["しろわいん"]
category: other

id: red-wine
name: { en: "dry red wine", ja: "辛口の赤ワイン" }
aliases: ["あかわいん"]
category: other

id: red-wine-vinegar
name: { en: "red wine vinegar", ja: "赤ワインビネガー" }
aliases: ["酢", "す"]
category: seasonings

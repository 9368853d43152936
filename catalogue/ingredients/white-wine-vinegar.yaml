id: white-wine-vinegar
name: { en: "white wine vinegar", ja: "白ワインビネガー" }
aliases: ["酢", "す"]
category: seasonings

id: basil
name: { en: "basil leaves", ja: "バジルの葉" }
aliases: ["バジリコ"]
category: produce

id: cherry-tomato
name: { en: "cherry tomatoes", ja: "ミニトマト" }
aliases: ["プチトマト"]
category: produce

id: tomato
name: { en: "ripe tomato", ja: "完熟トマト" }
aliases: ["とまと", "tomatoes"]
category: produce

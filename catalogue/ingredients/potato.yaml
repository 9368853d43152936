id: potato
name: { en: "floury potato", ja: "男爵いも" }
aliases: ["じゃがいも", "だんしゃく", "ポテト", "potatoes"]
category: produce

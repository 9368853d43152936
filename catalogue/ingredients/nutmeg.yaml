id: nutmeg
name: { en: "nutmeg", ja: "ナツメグ" }
category: seasonings

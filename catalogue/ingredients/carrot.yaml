id: carrot
name: { en: "carrot", ja: "にんじん" }
aliases: ["人参"]
category: produce

id: coarse-salt
name: { en: "coarse salt", ja: "粗塩" }
aliases: ["あらじお", "しお"]
category: seasonings
staple: true

id: salt
name: { en: "fine salt", ja: "塩" }
aliases: ["しお"]
category: seasonings
staple: true

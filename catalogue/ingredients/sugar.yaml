id: sugar
name: { en: "granulated sugar", ja: "グラニュー糖" }
aliases: ["さとう", "砂糖", "caster sugar"]
category: seasonings
staple: true

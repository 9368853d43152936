id: black-pepper
name: { en: "black pepper", ja: "黒こしょう" }
aliases: ["くろこしょう", "黒胡椒", "ブラックペッパー"]
category: seasonings
staple: true

id: sage
name: { en: "fresh sage leaf", ja: "セージの葉" }
category: produce
plural: "fresh sage leaves"
counter: "枚"

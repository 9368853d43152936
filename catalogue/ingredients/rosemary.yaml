id: rosemary
name: { en: "rosemary sprig", ja: "ローズマリー" }
category: produce
plural: "rosemary sprigs"
counter: "本"

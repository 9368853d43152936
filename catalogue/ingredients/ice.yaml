id: ice
name: { en: "ice", ja: "氷" }
aliases: ["こおり"]
category: other
bought: false

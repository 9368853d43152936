id: onion
name: { en: "onion", ja: "玉ねぎ" }
aliases: ["たまねぎ", "玉葱", "オニオン"]
category: produce

id: sweet-pepper
name: { en: "red and yellow peppers", ja: "パプリカ" }
aliases: ["bell pepper", "peperoni", "赤ピーマン"]
category: produce
where:
  en: "Any supermarket, all year. Choose heavy, glossy ones."
  ja: "スーパーで通年。重くてつやのあるものを選びます。"
asOf: "2027-01"

id: garlic
name: { en: "garlic clove", ja: "にんにく" }
aliases: ["大蒜", "ガーリック"]
category: produce
plural: "garlic cloves"
counter: "片"

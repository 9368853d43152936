id: frozen-asari
name: { en: "frozen clams in the shell", ja: "冷凍殻つきあさり" }
aliases: ["あさり", "アサリ"]
category: meat_fish
allergens: [shellfish]
where: { en: "The freezer of larger supermarkets, already purged.", ja: "大きめのスーパーの冷凍売り場に、砂抜き済みで並びます。" }
asOf: "2027-01"

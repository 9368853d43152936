id: savoiardi
name: { en: "savoiardi", ja: "サヴォイアルディ" }
aliases: ["サボイアルディ", "sponge fingers", "ladyfingers"]
category: bakery
tier: import_shop
allergens: [wheat, egg]
where: { en: "Import shops and baking suppliers.", ja: "輸入食品店や製菓材料店で。" }
asOf: "2027-01"

id: new-onion
name: { en: "new-season onion", ja: "新玉ねぎ" }
aliases: ["しんたまねぎ", "sweet onion"]
category: produce
where: { en: "Supermarkets from March to May.", ja: "3〜5月ごろ、スーパーの野菜売り場に。" }
asOf: "2027-01"

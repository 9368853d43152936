id: nanohana
name: { en: "nanohana", ja: "菜の花" }
aliases: ["なのはな", "なばな", "菜花", "rapeseed greens"]
category: produce
where: { en: "In supermarkets from about December to April.", ja: "12〜4月ごろ、スーパーの野菜売り場に。" }
asOf: "2027-01"

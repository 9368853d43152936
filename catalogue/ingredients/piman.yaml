id: piman
name: { en: "Japanese green peppers", ja: "ピーマン" }
aliases: ["green pepper", "piman"]
category: produce
where: { en: "Any supermarket, all year.", ja: "どのスーパーでも通年手に入ります。" }
asOf: "2027-01"

id: candied-orange
name: { en: "candied orange peel", ja: "オレンジピール" }
aliases: ["arancia candita", "オレンジの皮の砂糖漬け"]
category: dry_goods
where: { en: "On the baking shelf, usually ready diced.", ja: "スーパーの製菓売り場に、刻んだものがあります。" }
asOf: "2027-01"

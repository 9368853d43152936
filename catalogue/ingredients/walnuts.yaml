id: walnuts
name: { en: "walnuts", ja: "くるみ" }
aliases: ["胡桃", "クルミ"]
category: dry_goods
allergens: [walnut]
where: { en: "Unsalted, on the supermarket baking shelf.", ja: "スーパーの製菓材料の棚に。食塩不使用のものを選びます。" }
asOf: "2027-01"

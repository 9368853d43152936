id: pistachios
name: { en: "unsalted pistachios", ja: "無塩ピスタチオ" }
aliases: ["pistacchi", "むえんピスタチオ"]
category: dry_goods
allergens: [pistachio]
where: { en: "With the nuts or baking goods.", ja: "スーパーのナッツや製菓の売り場に。" }
asOf: "2027-01"

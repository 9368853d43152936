id: soba-flour
name: { en: "ordinary soba flour", ja: "そば粉" }
aliases: ["そばこ", "蕎麦粉", "buckwheat flour"]
category: dry_goods
allergens: [buckwheat]
where: { en: "The flour shelf of larger supermarkets.", ja: "大きめのスーパーの粉類の棚に。" }
asOf: "2027-01"

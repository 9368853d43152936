id: fuji-apple
name: { en: "Fuji apples", ja: "ふじりんご" }
aliases: ["サンふじ", "りんご", "林檎"]
category: produce
where: { en: "Any supermarket, nearly all year.", ja: "スーパーでほぼ通年手に入ります。" }
asOf: "2027-01"

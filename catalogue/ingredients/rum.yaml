id: rum
name: { en: "dark rum", ja: "ラム酒" }
aliases: ["ラムしゅ", "ダークラム"]
category: seasonings
where: { en: "Small bottles stand on the baking shelf.", ja: "スーパーの製菓売り場に小瓶があります。" }
asOf: "2027-01"

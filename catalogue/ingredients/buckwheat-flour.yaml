id: buckwheat-flour
name: { en: "wholegrain buckwheat flour", ja: "挽きぐるみそば粉" }
aliases: ["ひきぐるみそばこ", "そば粉", "蕎麦粉"]
category: dry_goods
allergens: [buckwheat]
tier: import_shop
where:
  en: "Baking-supply shops and soba mills. Look for the dark, speckled hikigurumi."
  ja: "製菓材料店やそばの製粉所で。色が濃く、黒い粒の見えるものを選びます。"
asOf: "2027-01"

id: flour-00
name: { en: "00 flour", ja: "00粉" }
aliases: ["小麦粉", "こむぎこ", "ファリーナ"]
category: dry_goods
allergens: [wheat]
tier: import_shop
where:
  en: "Baking-supply and import shops. Choose one meant for pasta, since 00 describes the milling and not the strength."
  ja: "製菓材料店や輸入食品店に。00は精製度の表示なので、パスタ用のものを選びます。"
asOf: "2027-01"

id: carnaroli
name: { en: "Carnaroli rice", ja: "カルナローリ米" }
aliases: ["米", "こめ", "リゾット米", "risotto rice"]
category: dry_goods
tier: import_shop
where:
  en: "Import food shops. A few Japanese farms grow it too and sell online."
  ja: "輸入食品店に。国内にも栽培して通販する農家があります。"
asOf: "2027-01"

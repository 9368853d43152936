id: arborio
name: { en: "Arborio rice", ja: "アルボリオ米" }
aliases: ["米", "こめ", "リゾット米", "risotto rice"]
category: dry_goods
tier: import_shop
where:
  en: "Import food shops, sometimes labelled only as risotto rice."
  ja: "輸入食品店に。「リゾット用」とだけ書かれていることもあります。"
asOf: "2027-01"

id: cannellini
name: { en: "dried cannellini beans", ja: "乾燥カンネッリーニ" }
aliases: ["しろいんげんまめ", "白いんげん豆", "white beans"]
category: dry_goods
tier: import_shop
where:
  en: "Import food shops and online. Old beans never soften, so check the date."
  ja: "輸入食品店や通販に。古い豆は煮えないので、日付を確かめます。"
asOf: "2027-01"

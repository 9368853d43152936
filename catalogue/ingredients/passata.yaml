id: passata
name: { en: "passata", ja: "パッサータ" }
aliases: ["裏ごしトマト", "tomato"]
category: dry_goods
tier: import_shop
where:
  en: "Bottled, in import food shops. Japanese tomato purée is about three times as concentrated."
  ja: "輸入食品店に瓶入りがあります。国産のトマトピューレは約3倍濃縮で、同量では置き換えられません。"
asOf: "2027-01"

id: trofie
name: { en: "dried trofie", ja: "トロフィエ" }
aliases: ["パスタ", "pasta"]
category: dry_goods
allergens: [wheat]
tier: import_shop
where: { en: "Import food shops and online Italian grocers.", ja: "輸入食品店や、イタリア食材の通販で。" }
asOf: "2027-01"

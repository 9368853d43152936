id: tonnarelli
name: { en: "dried tonnarelli", ja: "乾燥トンナレッリ" }
aliases: ["キタッラ", "spaghetti alla chitarra", "パスタ"]
category: dry_goods
tier: import_shop
allergens: [wheat, egg]
where:
  en: "Import shops, often as spaghetti alla chitarra. Some contain egg."
  ja: "輸入食品店で。「スパゲッティ・アッラ・キタッラ」の名でも売られ、卵入りの製品もあります。"
asOf: "2027-01"

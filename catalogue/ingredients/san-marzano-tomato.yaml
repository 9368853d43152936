id: san-marzano-tomato
name: { en: "tinned San Marzano tomatoes", ja: "サンマルツァーノのトマト缶" }
aliases: ["トマト缶", "とまとかん", "トマト", "canned tomatoes"]
category: dry_goods
tier: import_shop
where:
  en: "Import shops. Look for the variety's name on a tin of whole peeled tomatoes."
  ja: "輸入食品店で。品種名の書かれたホールタイプを選びます。"
asOf: "2027-01"

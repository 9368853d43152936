id: jarred-truffle
name: { en: "jarred black truffle", ja: "瓶詰の黒トリュフ" }
aliases: ["トリュフ"]
category: dry_goods
tier: import_shop
where:
  en: "Import shops. Choose whole or sliced truffle without added flavouring."
  ja: "輸入食品店で。香料を加えていない、ホールかスライスを選びます。"
asOf: "2027-01"

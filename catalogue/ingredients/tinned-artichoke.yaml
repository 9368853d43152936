id: tinned-artichoke
name: { en: "artichoke hearts in brine", ja: "アーティチョークの水煮" }
aliases: ["アーティチョーク", "みずに", "canned artichokes"]
category: dry_goods
tier: import_shop
where:
  en: "Import shops, in tins or jars. Avoid those in vinegar or a marinade."
  ja: "輸入食品店に缶や瓶で。酢漬けやマリネは避けます。"
asOf: "2027-01"

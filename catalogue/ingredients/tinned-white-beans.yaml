id: tinned-white-beans
name: { en: "tinned white beans", ja: "白いんげん豆の水煮" }
aliases: ["しろいんげんまめ", "canned beans"]
category: dry_goods
where:
  en: "Tins and cartons in larger supermarkets. Avoid the sweetened kind."
  ja: "大きめのスーパーに缶や紙パックがあります。甘煮は使えません。"
asOf: "2027-01"

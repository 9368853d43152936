id: mint
name: { en: "mint leaves", ja: "ミントの葉" }
aliases: ["ミント", "スペアミント", "spearmint"]
category: produce
where:
  en: "The herb shelf of most supermarkets. Choose spearmint rather than peppermint."
  ja: "スーパーのハーブ売り場に。ペパーミントではなくスペアミントを選びます。"
asOf: "2027-01"

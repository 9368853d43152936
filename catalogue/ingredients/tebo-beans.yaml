id: tebo-beans
name: { en: "dried tebō beans", ja: "乾燥手亡豆" }
aliases: ["てぼうまめ", "白いんげん豆", "white beans"]
category: dry_goods
where:
  en: "On the dried-bean shelf of larger supermarkets, often labelled shiro-ingen."
  ja: "大きめのスーパーの乾物売り場に。「白いんげん」の名前でも並びます。"
asOf: "2027-01"

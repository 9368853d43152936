id: basil
name: { en: "basil leaves", ja: "バジルの葉" }
aliases: ["バジリコ"]
category: produce
where:
  en: "With the fresh herbs in most supermarkets; best in summer."
  ja: "スーパーのハーブ売り場に。香りがよいのは夏です。"
asOf: "2027-01"

id: fruit-tomato
name: { en: "sweet fruit tomatoes", ja: "フルーツトマト" }
aliases: ["トマト", "高糖度トマト"]
category: produce
where:
  en: "Most supermarkets, and at their best from February to May."
  ja: "多くのスーパーにあります。2〜5月がいちばん味の濃い時期です。"
asOf: "2027-01"

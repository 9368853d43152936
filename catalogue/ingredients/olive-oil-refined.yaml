id: olive-oil-refined
name: { en: "refined olive oil", ja: "ピュアオリーブオイル" }
aliases: ["オリーブ油", "pure olive oil"]
category: seasonings
where:
  en: "Any supermarket, labelled simply as olive oil."
  ja: "どのスーパーにもあります。単に「オリーブオイル」と表示された製品です。"
asOf: "2027-01"

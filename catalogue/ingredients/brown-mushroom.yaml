id: brown-mushroom
name: { en: "brown mushrooms", ja: "ブラウンマッシュルーム" }
aliases: ["マッシュルーム", "きのこ", "chestnut mushrooms", "cremini"]
category: produce
where:
  en: "Most supermarkets. Choose firm ones with closed caps."
  ja: "多くのスーパーにあります。かさが閉じた、かたいものを選びます。"
asOf: "2027-01"

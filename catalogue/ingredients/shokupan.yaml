id: shokupan
name: { en: "Japanese sandwich loaf", ja: "食パン" }
aliases: ["しょくぱん", "white bread"]
category: bakery
allergens: [wheat, milk, egg]
where:
  en: "Any supermarket. Choose the least sweet; most contain milk, and some egg."
  ja: "スーパーのパン売り場で、甘さの控えめなものを。多くは乳を含み、卵入りもあります。"
asOf: "2027-01"

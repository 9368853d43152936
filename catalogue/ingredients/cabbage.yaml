id: cabbage
name: { en: "cabbage", ja: "キャベツ" }
aliases: ["冬キャベツ", "ふゆきゃべつ"]
category: produce
where:
  en: "Any supermarket. Tight winter heads stand boiling better than spring ones."
  ja: "スーパーの野菜売り場に。春キャベツより、巻きの固い冬キャベツが煮くずれません。"
asOf: "2027-01"

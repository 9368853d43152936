id: instant-coffee
name: { en: "instant coffee", ja: "インスタントコーヒー" }
category: dry_goods
where:
  en: "Any supermarket. Choose a dark roast, without sugar or milk."
  ja: "どのスーパーにもあります。砂糖やミルクの入らない深煎りタイプを選びます。"
asOf: "2027-01"

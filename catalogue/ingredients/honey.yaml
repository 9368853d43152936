id: honey
name: { en: "honey", ja: "はちみつ" }
aliases: ["蜂蜜", "ハニー"]
category: seasonings
where:
  en: "In every supermarket. Look for pure honey, without syrup."
  ja: "どのスーパーにもあります。水あめの入らない「純粋」表示のものを選びます。"
asOf: "2027-01"

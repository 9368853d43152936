id: cardoon
name: { en: "cardoon", ja: "カルドン" }
aliases: ["cardo gobbo", "カルド", "カルドーン"]
category: produce
tier: mail_order
where:
  en: "A few growers of Italian vegetables send it by post in late autumn and winter."
  ja: "晩秋から冬に、イタリア野菜の生産者の通販で少量出回ります。"
asOf: "2027-01"

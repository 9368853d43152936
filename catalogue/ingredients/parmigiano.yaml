id: parmigiano
name: { en: "Parmigiano Reggiano", ja: "パルミジャーノ・レッジャーノ" }
aliases: ["parmesan", "パルメザン", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
where:
  en: "Wedges are on the cheese counter of most larger supermarkets. The powder in a shaker is a different product."
  ja: "大きめのスーパーのチーズ売り場にブロックがあります。筒入りの粉チーズは別物です。"
asOf: "2027-01"

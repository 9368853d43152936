id: kogyoku-apple
name: { en: "Kogyoku apples", ja: "紅玉" }
aliases: ["Jonathan apple", "こうぎょく", "りんご", "林檎"]
category: produce
where:
  en: "Supermarkets from October to about December."
  ja: "10月から12月ごろまで、スーパーの果物売り場に。"
asOf: "2027-01"

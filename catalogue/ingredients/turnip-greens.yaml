id: turnip-greens
name: { en: "turnip leaves", ja: "かぶの葉" }
aliases: ["かぶのは", "蕪の葉", "turnip greens"]
category: produce
where:
  en: "Buy kabu turnips with their leaves on, at any supermarket."
  ja: "スーパーで葉つきのかぶを買います。"
asOf: "2027-01"

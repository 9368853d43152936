id: artichoke
name: { en: "globe artichoke", ja: "アーティチョーク" }
aliases: ["カルチョーフィ", "朝鮮あざみ", "ちょうせんあざみ", "carciofi"]
category: produce
tier: mail_order
plural: "globe artichokes"
where:
  en: "Order from Japanese growers in May and June. Imported ones appear in department stores at other times."
  ja: "国産は5〜6月に農家の通販で。ほかの時期は、輸入品がデパートに並ぶことがあります。"
asOf: "2027-01"

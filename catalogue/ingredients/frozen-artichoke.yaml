id: frozen-artichoke
name: { en: "frozen artichoke hearts", ja: "冷凍アーティチョーク" }
aliases: ["アーティチョーク"]
category: produce
tier: mail_order
where:
  en: "Online Italian grocers and catering suppliers. Choose unseasoned hearts."
  ja: "イタリア食材や業務用食材の通販で。味つけしていない芯の部分を選びます。"
asOf: "2027-01"

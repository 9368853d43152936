id: cime-di-rapa
name: { en: "cime di rapa", ja: "チーマ・ディ・ラーパ" }
aliases: ["チーメ・ディ・ラーパ", "西洋なばな", "broccoli rabe", "rapini", "turnip tops"]
category: produce
tier: mail_order
where:
  en: "From growers of Italian vegetables, about November to March."
  ja: "11〜3月ごろ、イタリア野菜の農家の通販や直売所で。"
asOf: "2027-01"

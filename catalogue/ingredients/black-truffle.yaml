id: black-truffle
name: { en: "fresh black truffle", ja: "生の黒トリュフ" }
aliases: ["トリュフ", "くろとりゅふ", "tartufo nero"]
category: produce
tier: mail_order
where:
  en: "Online truffle importers. Winter truffles run from December to March, and the milder summer ones from May to August."
  ja: "トリュフ専門の通販で。冬トリュフは12〜3月、香りの穏やかなサマートリュフは5〜8月です。"
asOf: "2027-01"

id: fennel
name: { en: "fennel bulb", ja: "フェンネル" }
aliases: ["フィノッキオ", "ういきょう", "茴香", "finocchio"]
category: produce
tier: import_shop
where:
  en: "Department-store greengrocers, farm shops and growers online, mainly November to May."
  ja: "おもに11〜5月、百貨店の野菜売り場や直売所、農家の通販で。"
asOf: "2027-01"

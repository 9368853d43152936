id: chestnut-honey
name: { en: "chestnut honey", ja: "栗のはちみつ" }
aliases: ["miele di castagno", "くりのはちみつ", "栗の蜂蜜"]
category: seasonings
tier: import_shop
where:
  en: "Honey shops and import shops; it is also produced in Japan."
  ja: "はちみつ専門店や輸入食品店で。国産品もあります。"
asOf: "2027-01"

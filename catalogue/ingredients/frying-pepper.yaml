id: frying-pepper
name: { en: "Italian frying peppers", ja: "イタリア種の甘とうがらし" }
aliases: ["corno di toro", "コルノ・ディ・トーロ", "あまとうがらし"]
category: produce
tier: mail_order
where:
  en: "Growers of Italian vegetables post the long red and green kinds from July to October."
  ja: "7〜10月に、イタリア野菜の生産者の通販で。赤や緑の細長い品種です。"
asOf: "2027-01"

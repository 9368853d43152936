id: large-green-olives
name: { en: "large green olives", ja: "大粒グリーンオリーブ" }
aliases: ["おおつぶグリーンオリーブ", "Bella di Cerignola", "チェリニョーラ", "queen olives"]
category: seasonings
tier: import_shop
where:
  en: "Import shops. Look for Cerignola or queen olives in plain brine."
  ja: "輸入食品店で。チェリニョーラ種やクイーンサイズの、味つけのない塩水漬けを選びます。"
asOf: "2027-01"

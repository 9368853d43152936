id: dry-cured-olives
name: { en: "dry-cured black olives", ja: "黒オリーブの塩漬け" }
aliases: ["くろおりーぶ", "ブラックオリーブ", "oil-cured olives"]
category: seasonings
tier: import_shop
where:
  en: "Import shops: the wrinkled kind, packed without brine."
  ja: "輸入食品店に。漬け汁のない、しわの寄ったタイプです。"
asOf: "2027-01"

id: bottarga-powder
name: { en: "grated bottarga", ja: "からすみパウダー" }
aliases: ["ボッタルガ", "カラスミ", "粉末からすみ"]
category: meat_fish
tier: import_shop
allergens: [fish]
where:
  en: "Import shops, in small jars or sachets. Choose one of only mullet roe and salt."
  ja: "輸入食品店に小瓶や小袋で。原材料がボラの卵と塩だけのものを選びます。"
asOf: "2027-01"

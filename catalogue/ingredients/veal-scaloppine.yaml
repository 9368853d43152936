id: veal-scaloppine
name: { en: "veal escalopes", ja: "仔牛もも肉の薄切り" }
aliases: ["仔牛", "子牛", "こうし", "veal", "scaloppine", "veal cutlets"]
category: meat_fish
tier: mail_order
where:
  en: "Frozen, from online butchers. Ask for topside or leg, sliced across the grain."
  ja: "精肉の通販で冷凍品を。内もも肉を、繊維を断つ向きにスライスしたものが向きます。"
asOf: "2027-01"

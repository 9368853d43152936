id: vanilla-paste
name: { en: "vanilla paste", ja: "バニラペースト" }
aliases: ["バニラ", "バニラビーンズペースト"]
category: seasonings
tier: import_shop
where:
  en: "Baking suppliers and import shops, in tubes or small jars."
  ja: "製菓材料店や輸入食品店に、チューブや小瓶で並びます。"
asOf: "2027-01"

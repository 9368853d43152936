id: finger-biscuits
name: { en: "finger biscuits", ja: "フィンガービスケット" }
aliases: ["ビスケット", "finger cookies"]
category: bakery
allergens: [wheat, egg, milk]
where:
  en: "The biscuit or baking shelf of larger supermarkets. Choose plain ones, without chocolate."
  ja: "大きめのスーパーの菓子売り場か製菓コーナーに。チョコがけでないものを選びます。"
asOf: "2027-01"

id: maize-flour
name: { en: "yellow maize flour", ja: "コーンフラワー" }
aliases: ["corn flour", "とうもろこし粉"]
category: dry_goods
tier: import_shop
where:
  en: "Baking suppliers. It is yellow; white cornstarch is a different thing."
  ja: "製菓材料店で。黄色い粉で、白いコーンスターチとは別物です。"
asOf: "2027-01"

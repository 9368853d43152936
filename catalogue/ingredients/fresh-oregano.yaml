id: fresh-oregano
name: { en: "fresh oregano", ja: "生のオレガノ" }
aliases: ["オレガノ"]
category: produce
tier: import_shop
where:
  en: "Department-store greengrocers, or as a pot plant from garden centres."
  ja: "デパートの青果売り場か、園芸店の食用の苗で。"
asOf: "2027-01"

id: mascarpone-japanese
name: { en: "Japanese mascarpone", ja: "国産マスカルポーネ" }
aliases: ["マスカルポーネ", "チーズ"]
category: dairy_eggs
allergens: [milk]
where:
  en: "The cheese shelf of most supermarkets, in small tubs."
  ja: "多くのスーパーのチーズ売り場に、小さなカップで並びます。"
asOf: "2027-01"

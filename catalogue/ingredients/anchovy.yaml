id: anchovy
name: { en: "anchovy fillets in oil", ja: "アンチョビフィレ" }
aliases: ["anchovies", "かたくちいわし"]
category: dry_goods
allergens: [fish]
where:
  en: "Tins and jars, beside the pasta sauces in most supermarkets."
  ja: "多くのスーパーで、パスタソースの近くに缶や瓶があります。"
asOf: "2027-01"

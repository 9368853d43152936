id: panko
name: { en: "dry panko", ja: "乾燥パン粉" }
aliases: ["かんそうパンこ", "パン粉", "Japanese breadcrumbs"]
category: dry_goods
allergens: [wheat]
where:
  en: "Any supermarket. Choose dry rather than fresh (生), and check the label for milk."
  ja: "スーパーの粉売り場に。生パン粉ではなく乾燥タイプを選び、乳成分の有無は表示で確かめます。"
asOf: "2027-01"

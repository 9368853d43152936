id: chives
name: { en: "chives", ja: "チャイブ" }
aliases: ["シブレット", "エルバ・チポッリーナ"]
category: produce
tier: import_shop
where:
  en: "Department-store greengrocers and well-stocked herb shelves, or in pots at garden centres."
  ja: "百貨店や品ぞろえのよい店のハーブ売り場に。園芸店には苗もあります。"
asOf: "2027-01"

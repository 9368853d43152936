id: dry-breadcrumbs
name: { en: "fine dry breadcrumbs", ja: "細びきパン粉" }
aliases: ["pangrattato", "ほそびきパンこ", "細目パン粉"]
category: dry_goods
tier: import_shop
allergens: [wheat]
where:
  en: "Import shops and baking suppliers, or grate a baguette that has dried hard."
  ja: "輸入食品店や製菓材料店で。固く乾かしたバゲットをおろしても作れます。"
asOf: "2027-01"

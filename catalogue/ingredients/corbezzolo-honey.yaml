id: corbezzolo-honey
name: { en: "strawberry-tree honey", ja: "コルベッツォロのはちみつ" }
aliases: ["miele di corbezzolo", "arbutus honey", "イチゴノキの蜂蜜"]
category: seasonings
tier: mail_order
where:
  en: "Honey specialists and Sardinian food importers online."
  ja: "はちみつ専門店や、サルデーニャ食材の通販で。"
asOf: "2027-01"

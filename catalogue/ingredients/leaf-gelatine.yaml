id: leaf-gelatine
name: { en: "leaf gelatine", ja: "板ゼラチン" }
aliases: ["ゼラチン", "いたぜらちん", "sheet gelatin"]
category: dry_goods
tier: import_shop
where:
  en: "Baking suppliers. Leaves differ in size, so weigh them."
  ja: "製菓材料店で。1枚の重さは製品で違うので、量って使います。"
asOf: "2027-01"

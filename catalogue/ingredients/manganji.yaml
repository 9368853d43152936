id: manganji
name: { en: "Manganji peppers", ja: "万願寺とうがらし" }
aliases: ["まんがんじとうがらし", "甘長とうがらし"]
category: produce
where:
  en: "Supermarkets in summer; any long sweet pepper (甘長) will do."
  ja: "夏のスーパーに。「甘長とうがらし」でもかまいません。"
asOf: "2027-01"

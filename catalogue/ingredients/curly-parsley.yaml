id: curly-parsley
name: { en: "curly parsley", ja: "パセリ" }
category: produce
where: { en: "Any supermarket, all year.", ja: "どのスーパーにも一年中あります。" }
asOf: "2027-01"

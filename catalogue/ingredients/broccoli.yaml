id: broccoli
name: { en: "broccoli", ja: "ブロッコリー" }
aliases: ["broccolo"]
category: produce
where: { en: "Any supermarket, all year.", ja: "一年中スーパーにあります。" }
asOf: "2027-01"

id: may-queen-potato
name: { en: "May Queen potato", ja: "メークイン" }
aliases: ["じゃがいも", "waxy potato"]
category: produce
where: { en: "Any supermarket, all year.", ja: "一年中スーパーにあります。" }
asOf: "2027-01"

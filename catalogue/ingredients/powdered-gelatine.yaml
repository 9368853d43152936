id: powdered-gelatine
name: { en: "powdered gelatine", ja: "粉ゼラチン" }
aliases: ["ゼラチン", "こなぜらちん", "gelatin"]
category: dry_goods
where: { en: "The baking shelf of any supermarket, in 5 g sachets.", ja: "スーパーの製菓コーナーに、5gの小袋で並びます。" }
asOf: "2027-01"

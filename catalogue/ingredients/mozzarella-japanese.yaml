id: mozzarella-japanese
name: { en: "Japanese fresh mozzarella", ja: "国産モッツァレラ" }
aliases: ["こくさんもっつぁれら", "モッツァレラ", "チーズ", "cheese"]
category: dairy_eggs
allergens: [milk]
where: { en: "Any supermarket, packed in water.", ja: "スーパーのチーズ売り場に、水に浸かったものがあります。" }
asOf: "2027-01"

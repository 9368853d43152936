id: chicken-breast
name: { en: "chicken breast", ja: "鶏むね肉" }
aliases: ["とりむねにく", "鶏胸肉", "鶏肉", "とりにく"]
category: meat_fish
where: { en: "Any supermarket. Remove the skin before weighing.", ja: "どのスーパーにもあります。皮を除いてから量ります。" }
asOf: "2027-01"

id: vanilla-essence
name: { en: "vanilla essence", ja: "バニラエッセンス" }
aliases: ["バニラ"]
category: seasonings
where: { en: "The baking shelf of any supermarket.", ja: "どのスーパーの製菓コーナーにもあります。" }
asOf: "2027-01"

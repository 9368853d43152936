id: sponge-cake
name: { en: "plain sponge cake", ja: "スポンジケーキ" }
aliases: ["スポンジ台"]
category: bakery
allergens: [wheat, egg, milk]
where: { en: "Sold ready-baked on the baking shelf of supermarkets.", ja: "スーパーの製菓コーナーに、焼き上がった台が並びます。" }
asOf: "2027-01"

id: swordfish
name: { en: "swordfish steaks", ja: "メカジキの切り身" }
aliases: ["めかじき", "かじき", "pesce spada"]
category: meat_fish
allergens: [fish]
where:
  en: "On most supermarket fish counters all year, often thawed from frozen."
  ja: "多くのスーパーの鮮魚売り場に通年あります。解凍品が中心です。"
asOf: "2027-01"

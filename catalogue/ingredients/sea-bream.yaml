id: sea-bream
name: { en: "whole sea bream", ja: "尾頭つきの真鯛" }
aliases: ["まだい", "たい", "orata"]
category: meat_fish
allergens: [fish]
where:
  en: "Most fish counters will scale and gut one on request."
  ja: "多くの鮮魚売り場で、うろこと内臓の下処理を頼めます。"
asOf: "2027-01"

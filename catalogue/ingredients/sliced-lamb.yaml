id: sliced-lamb
name: { en: "lamb sliced for grilling", ja: "焼き肉用ラム肉" }
aliases: ["ラム", "ジンギスカン", "羊肉", "やきにくようらむにく"]
category: meat_fish
where:
  en: "Larger supermarkets, sold for jingisukan. Choose thick slices with no marinade."
  ja: "大きめのスーパーにジンギスカン用として並びます。たれに漬けていない厚切りを選びます。"
asOf: "2027-01"

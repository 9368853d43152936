id: lamb-shoulder
name: { en: "lamb shoulder", ja: "ラム肩肉" }
aliases: ["ラム", "羊肉", "ひつじにく", "ラム肩ロース"]
category: meat_fish
tier: import_shop
where: { en: "Butchers and department stores, as a boneless block.", ja: "精肉店やデパートの精肉売り場で、骨なしのブロックを。" }
asOf: "2027-01"

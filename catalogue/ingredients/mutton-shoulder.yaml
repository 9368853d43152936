id: mutton-shoulder
name: { en: "mutton shoulder", ja: "マトン肩肉" }
aliases: ["マトン", "羊肉", "ひつじにく", "ようにく"]
category: meat_fish
tier: mail_order
where:
  en: "Online lamb butchers and halal grocers. Ask for a boneless piece with its fat, chilled if possible."
  ja: "羊肉専門の通販やハラール食材店で。脂つきの骨なしブロックを、できれば冷蔵で頼みます。"
asOf: "2027-01"

id: vanilla-pod
name: { en: "vanilla pod", ja: "バニラビーンズ" }
aliases: ["バニラ", "vanilla bean"]
category: seasonings
tier: import_shop
plural: "vanilla pods"
counter: "本"
where: { en: "Baking suppliers. Choose a plump pod that bends.", ja: "製菓材料店で。ふっくらして、しなやかに曲がるものを選びます。" }
asOf: "2027-01"

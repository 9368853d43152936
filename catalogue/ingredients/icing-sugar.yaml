id: icing-sugar
name: { en: "icing sugar", ja: "粉糖" }
aliases: ["ふんとう", "粉砂糖", "powdered sugar"]
category: dry_goods

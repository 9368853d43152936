id: red-wine
name: { en: "dry red wine", ja: "辛口の赤ワイン" }
aliases: ["あかわいん"]
category: other
where:
  en: "In every supermarket. Choose a dry one, not cooking wine, which is often salted."
  ja: "どのスーパーにもあります。塩の入った料理用ではなく、辛口の飲用を選びます。"
asOf: "2027-01"

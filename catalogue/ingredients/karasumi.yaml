id: karasumi
name: { en: "karasumi", ja: "からすみ" }
aliases: ["カラスミ", "唐墨"]
category: meat_fish
tier: import_shop
allergens: [fish]
where:
  en: "Department-store food halls, from Nagasaki or Taiwan; easiest to find near New Year."
  ja: "デパートの食品売り場で、長崎産や台湾産を。年末は手に入りやすくなります。"
asOf: "2027-01"

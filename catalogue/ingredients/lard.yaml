id: lard
name: { en: "pure lard", ja: "純製ラード" }
aliases: ["strutto", "豚脂"]
category: seasonings
where:
  en: "In tubes, by the oils or the meat counter. Choose junsei (純製), which is all pork fat."
  ja: "スーパーの油売り場や精肉売り場にチューブ入りがあります。豚脂100%の「純製」を選びます。"
asOf: "2027-01"

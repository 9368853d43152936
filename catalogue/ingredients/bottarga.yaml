id: bottarga
name: { en: "grey mullet bottarga", ja: "ボラのボッタルガ" }
aliases: ["ボッタルガ", "からすみ", "カラスミ", "bottarga di muggine", "cured mullet roe"]
category: meat_fish
tier: mail_order
allergens: [fish]
where:
  en: "Sardinian bottarga comes whole and vacuum-packed from online Italian grocers."
  ja: "イタリア食材の通販で、サルデーニャ産が真空パックで買えます。"
asOf: "2027-01"

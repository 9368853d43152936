id: grana-padano
name: { en: "Grana Padano", ja: "グラナ・パダーノ" }
aliases: ["チーズ", "cheese"]
category: dairy_eggs
allergens: [milk, egg]
where:
  en: "Beside the Parmigiano in larger supermarkets, and cheaper. It is usually made with lysozyme from egg white."
  ja: "大きめのスーパーでパルミジャーノの隣にあり、より手頃です。多くは卵白由来のリゾチームを含みます。"
asOf: "2027-01"

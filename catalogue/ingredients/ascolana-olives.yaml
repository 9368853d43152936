id: ascolana-olives
name: { en: "Ascolana Tenera olives", ja: "アスコラーナ・テーネラ種のオリーブ" }
aliases: ["oliva ascolana", "アスコラーナ"]
category: seasonings
tier: mail_order
where:
  en: "Occasionally from Italian food importers online, whole in brine."
  ja: "イタリア食材の通販で、種つきの塩水漬けがまれに手に入ります。"
asOf: "2027-01"

id: fioretto
name: { en: "fine maize meal", ja: "細びきとうもろこし粉" }
aliases: ["fioretto", "フィオレット", "ほそびきとうもろこしこ"]
category: dry_goods
tier: mail_order
where:
  en: "Italian food importers online, as farina di mais fioretto."
  ja: "イタリア食材の通販で。袋の表示は「fioretto（フィオレット）」です。"
asOf: "2027-01"

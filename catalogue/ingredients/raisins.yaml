id: raisins
name: { en: "raisins", ja: "レーズン" }
aliases: ["uvetta", "sultanas", "干しぶどう", "ほしぶどう"]
category: dry_goods
where:
  en: "With the dried fruit or baking goods. Choose ones without an oil coating if you can."
  ja: "スーパーのドライフルーツや製菓の売り場に。できればオイルコートなしを選びます。"
asOf: "2027-01"

id: courgette
name: { en: "courgettes", ja: "ズッキーニ" }
aliases: ["zucchini", "zucchine"]
category: produce
where:
  en: "Any supermarket, best from June to August. Choose slim, firm ones."
  ja: "スーパーの野菜売り場に。旬は6〜8月で、細めで固いものを選びます。"
asOf: "2027-01"

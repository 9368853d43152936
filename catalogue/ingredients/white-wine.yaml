id: white-wine
name: { en: "dry white wine", ja: "辛口の白ワイン" }
aliases: ["しろわいん"]
category: other
where:
  en: "Any supermarket. Use a wine for drinking, since cooking wine may be salted."
  ja: "スーパーの酒売り場に。料理用は食塩入りのことがあるので、飲用のものを選びます。"
asOf: "2027-01"

id: turnip
name: { en: "small white turnips", ja: "かぶ" }
aliases: ["kabu", "蕪", "カブ"]
category: produce
where: { en: "Any supermarket; sweetest in winter.", ja: "スーパーの野菜売り場に。冬に甘みが増します。" }
asOf: "2027-01"

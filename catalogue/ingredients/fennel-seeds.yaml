id: fennel-seeds
name: { en: "fennel seeds", ja: "フェンネルシード" }
aliases: ["ういきょう", "茴香"]
category: seasonings
where: { en: "The spice rack of larger supermarkets.", ja: "大きめのスーパーのスパイス売り場に。" }
asOf: "2027-01"

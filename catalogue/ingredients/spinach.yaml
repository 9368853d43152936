id: spinach
name: { en: "spinach", ja: "ほうれん草" }
aliases: ["ほうれんそう"]
category: produce
where: { en: "Any supermarket; sweetest in winter.", ja: "スーパーの野菜売り場に。冬がいちばん甘くなります。" }
asOf: "2027-01"

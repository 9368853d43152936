id: thin-spring-onion
name: { en: "thin spring onion", ja: "小ねぎ" }
aliases: ["こねぎ", "万能ねぎ", "細ねぎ", "scallion"]
category: produce
where: { en: "Any supermarket, as konegi or bannō-negi.", ja: "スーパーの野菜売り場に。万能ねぎ、細ねぎの名前でも並びます。" }
asOf: "2027-01"

id: onion
name: { en: "onion", ja: "玉ねぎ" }
aliases: ["たまねぎ", "玉葱", "オニオン"]
category: produce
where: { en: "Any supermarket, all year.", ja: "どのスーパーでも通年手に入ります。" }
asOf: "2027-01"

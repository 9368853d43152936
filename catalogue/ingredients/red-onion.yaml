id: red-onion
name: { en: "red onion", ja: "紫玉ねぎ" }
aliases: ["むらさきたまねぎ", "赤玉ねぎ"]
category: produce
where: { en: "Most supermarkets; mildest in early summer.", ja: "多くのスーパーにあります。初夏のものは辛みが穏やかです。" }
asOf: "2027-01"

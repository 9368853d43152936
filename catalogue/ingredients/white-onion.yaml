id: white-onion
name: { en: "white onion", ja: "白玉ねぎ" }
aliases: ["cipolla bianca", "しろたまねぎ"]
category: produce
tier: import_shop
where:
  en: "Farm shops and specialist greengrocers, from late winter into spring."
  ja: "冬の終わりから春に、農産物直売所や品ぞろえのよい青果店で。"
asOf: "2027-01"

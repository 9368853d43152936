id: jerusalem-artichoke
name: { en: "Jerusalem artichokes", ja: "菊芋" }
aliases: ["topinambur", "sunchoke", "きくいも", "キクイモ"]
category: produce
tier: import_shop
where:
  en: "Farm shops and specialist greengrocers, from November to March."
  ja: "11〜3月ごろ、農産物直売所や品ぞろえのよい青果店で。"
asOf: "2027-01"

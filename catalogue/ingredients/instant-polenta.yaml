id: instant-polenta
name: { en: "instant polenta", ja: "インスタントポレンタ" }
aliases: ["即席ポレンタ", "とうもろこし粉", "quick polenta"]
category: dry_goods
tier: import_shop
where:
  en: "Import food shops, labelled istantanea or precotta."
  ja: "輸入食品店に。istantanea、precottaなどと表示されています。"
asOf: "2027-01"

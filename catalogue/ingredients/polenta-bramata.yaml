id: polenta-bramata
name: { en: "coarse polenta meal", ja: "ポレンタ粉" }
aliases: ["ぽれんたこ", "ブラマータ", "とうもろこし粉", "bramata", "coarse cornmeal"]
category: dry_goods
tier: import_shop
where:
  en: "Import shops and online Italian grocers. Look for bramata, with a cooking time of 40 minutes or more."
  ja: "輸入食品店やイタリア食材の通販で。bramataの表示があり、加熱時間が40分以上のものを選びます。"
asOf: "2027-01"

id: green-olives
name: { en: "green olives in brine", ja: "グリーンオリーブ" }
aliases: ["緑オリーブ", "オリーブの塩水漬け"]
category: seasonings
where:
  en: "In jars beside the pickles or pasta. Choose plain ones, without a stuffing."
  ja: "スーパーの瓶詰やパスタの売り場に。詰め物のないものを選びます。"
asOf: "2027-01"

id: sardines
name: { en: "small fresh sardines", ja: "小羽イワシ" }
aliases: ["sarde", "こばいわし", "いわし", "鰯", "マイワシ"]
category: meat_fish
allergens: [fish]
where:
  en: "The fish counter, most often from early summer to autumn. Look for fish of 12 to 15 cm."
  ja: "スーパーの鮮魚売り場に。初夏から秋に多く出回ります。12〜15cmのものを選びます。"
asOf: "2027-01"

id: aubergine
name: { en: "large aubergine", ja: "米なす" }
aliases: ["べいなす", "なす", "茄子", "eggplant"]
category: produce
where:
  en: "In larger supermarkets as bei-nasu, mainly from June to October."
  ja: "大きめのスーパーに、おもに6〜10月に並びます。"
asOf: "2027-01"

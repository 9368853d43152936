id: mentuccia
name: { en: "mentuccia", ja: "メントゥッチャ" }
aliases: ["カラミンサ", "ネピテッラ", "lesser calamint", "nepitella"]
category: produce
tier: mail_order
where:
  en: "Rarely sold cut. Herb nurseries send edible plants under the name Calamintha nepeta."
  ja: "切り葉はほとんど流通しません。ハーブ苗の通販で、食用の「カラミンサ・ネペタ」を探します。"
asOf: "2027-01"

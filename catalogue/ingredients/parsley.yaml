id: parsley
name: { en: "flat-leaf parsley", ja: "イタリアンパセリ" }
aliases: ["Italian parsley"]
category: produce

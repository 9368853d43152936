id: pesce-spada-alla-ghiotta
title: { en: "Pesce Spada alla Ghiotta", ja: "メカジキのギオッタ風" }
shortTitle: { en: "Swordfish alla Ghiotta", ja: "メカジキのギオッタ風" }
tagline: { en: "Swordfish barely simmered with tomato, capers and olives", ja: "トマト、ケッパー、オリーブのソースでメカジキをさっと煮る" }
aliases: ["swordfish", "めかじき", "かじきのトマト煮"]
course: main
region: Calabria
baseServings: 4
difficulty: 1
keepsMin: 10
intro:
  en: "Both shores of the Strait of Messina claim this dish, and both fish for its swordfish. The sauce is cooked first and in full, so that the fish need spend only a few minutes in it."
  ja: "メカジキ漁で知られるメッシーナ海峡の両岸、カラブリアとシチリアに共通する料理です。先にソースを煮上げておき、魚はその中で数分だけ火を通します。"
tradition: { en: "The Calabrian form, with red onion. In Messina, celery is usual, and some add pine nuts and raisins.", ja: "紫玉ねぎを使うカラブリアの作り方です。メッシーナではセロリを入れ、松の実やレーズンを加えることもあります。" }
portion: { en: "One 120 g steak each.", ja: "1人1切れ（120g）です。" }
storage: { en: "The sauce can be made a day ahead. The fish toughens if reheated.", ja: "ソースは前日に作れます。魚は温め直すとかたくなります。" }
safety: { en: "Swordfish is high in mercury. Japan's health ministry advises at most 80 g a week in pregnancy.", ja: "メカジキは水銀を比較的多く含みます。妊娠中は週に80gまでが厚生労働省の目安です。" }
tools:
  - name: { en: "28 cm frying pan with a lid", ja: "ふたつきの28cmのフライパン" }
ingredients:
  - { ingredientId: swordfish, quantity: 480, unit: g, weight: 40, defining: true, note: { en: "1.5 cm thick", ja: "厚さ1.5cm" } }
  - { ingredientId: salt, quantity: 3, unit: g, weight: 0 }
  - { ingredientId: salted-capers, quantity: 20, unit: g, weight: 15, defining: true }
  - { ingredientId: green-olives, quantity: 60, unit: g, weight: 15, defining: true }
  - { ingredientId: red-onion, quantity: 120, unit: g, weight: 8 }
  - { ingredientId: cherry-tomato, quantity: 400, unit: g, weight: 15 }
  - { ingredientId: olive-oil, quantity: 45, unit: ml, weight: 5 }
  - { ingredientId: parsley, quantity: 5, unit: g, weight: 2 }
steps:
  - key: prep
    label: { en: "Prepare the vegetables", ja: "野菜の下ごしらえ" }
    text:
      en: "Rinse the {salted-capers} and leave them in cold water while you slice the {red-onion} thinly, quarter the {cherry-tomato}, stone the {green-olives} and chop the {parsley}. Drain them last."
      ja: "{salted-capers}は洗って水につけておく。その間に{red-onion}を薄切り、{cherry-tomato}を4つ割りにし、{green-olives}の種を除き、{parsley}を刻む。最後にケッパーの水けをきる。"
    durationMin: 12
    growth: { by: proportion }
    after: []
  - key: soften
    label: { en: "Soften the onion", ja: "玉ねぎを炒める" }
    text: { en: "Cook the {red-onion:name} in the {olive-oil} over a low flame, then stir in the {salted-capers:name} and {green-olives:name} for a minute.", ja: "フライパンに{olive-oil}と{red-onion:name}を入れて弱火で炒め、{salted-capers:name}と{green-olives:name}を加えて1分なじませる。" }
    cue: { en: "Limp and translucent, with no browning.", ja: "色づかず、しんなり透き通る。" }
    durationMin: 7
    equipment: burner
    vessel: sauce
    after: [{ step: prep, maxWaitMin: 120 }]
  - key: simmer
    label: { en: "Simmer the tomatoes", ja: "トマトを煮る" }
    text: { en: "Add the {cherry-tomato:name}, cover, and simmer over a medium-low flame.", ja: "{cherry-tomato:name}を加え、ふたをして弱めの中火で煮る。" }
    durationMin: 12
    handsMin: 1
    timerMinutes: 11
    equipment: burner
    vessel: sauce
    after: [{ step: soften, maxWaitMin: 2 }]
  - key: taste
    label: { en: "Crush and taste the sauce", ja: "つぶして味をみる" }
    text: { en: "Crush the tomatoes lightly, taste, and turn off the heat. It will rarely need salt.", ja: "トマトを軽くつぶして味をみて、火を止める。塩はたいてい足さなくてよい。" }
    cue: { en: "The oil runs orange at the edge, and the sauce is still loose.", ja: "縁の油がオレンジ色になり、汁けはまだ残っている。" }
    durationMin: 1
    equipment: burner
    vessel: sauce
    after: [{ step: simmer, maxWaitMin: 5 }]
  - key: salt
    label: { en: "Salt the fish", ja: "魚に塩をする" }
    text: { en: "Sprinkle the {swordfish} with the {salt} and leave it in the fridge. Wash your hands.", ja: "{swordfish}に{salt}をふり、冷蔵庫におく。手を洗う。" }
    why: { en: "Salt draws out the drip of thawed fish, and its smell with it.", ja: "解凍品の余分な水分が、くさみと一緒に抜けます。" }
    durationMin: 12
    handsMin: 2
    perishable: true
    after: []
  - key: cook
    label: { en: "Simmer the fish", ja: "魚をさっと煮る" }
    text: { en: "Bring the sauce back to a simmer. Dry the {swordfish:name}, lay it in one layer, cover, and cook over a low flame for 2 minutes a side. Take it off the heat.", ja: "ソースを再び煮立てる。{swordfish:name}の水けをふいて重ならないように並べ、ふたをして弱火で片面2分ずつ煮る。火から下ろす。" }
    cue: { en: "Opaque to the centre, where it has held 60 °C for a minute.", ja: "中心まで白くなる。温度なら60℃で1分。" }
    rescue: { en: "If it has gone dry, flake it into the sauce with a thread of oil.", ja: "火が入りすぎたら、粗くほぐしてソースとオイルであえます。" }
    durationMin: 6
    growth: { by: batch, servingsPerBatch: 6 }
    equipment: burner
    vessel: fish
    after: [{ step: taste, maxWaitMin: 1440, keep: fridge }, { step: salt, maxWaitMin: 90, keep: fridge }]
  - key: serve
    label: { en: "Sauce and serve", ja: "ソースをかけて出す" }
    text: { en: "Plate the fish, heap the sauce on it and scatter with the {parsley:name}.", ja: "魚を皿に盛ってソースをたっぷりのせ、{parsley:name}を散らす。" }
    durationMin: 2
    after: [{ step: cook, maxWaitMin: 8 }]
substitutes:
  - originalId: swordfish
    substituteIngredientId: yellowtail
    fidelity: 0.5
    flavourNote: { en: "Oilier and stronger; it competes with the capers instead of carrying them.", ja: "脂と香りが強く、ケッパーの風味と張り合います。" }
    textureNote: { en: "Soft flakes in place of a meaty steak.", ja: "肉のような弾力はなく、やわらかくほぐれます。" }
    processNote: { en: "Dry it very well after salting, and turn it gently.", ja: "塩をしたあと念入りに水けをふき、崩さないよう返します。" }
  - originalId: salted-capers
    substituteIngredientId: pickled-capers
    fidelity: 0.7
    flavourNote: { en: "Vinegar masks their floral scent and sharpens the sauce.", ja: "酢で花のような香りが隠れ、ソースの酸味が立ちます。" }
    textureNote: { en: "Smaller and softer.", ja: "小粒でやわらかめです。" }
    processNote: { en: "Squeeze them after soaking. The sauce may want a pinch of salt.", ja: "水につけたあと軽く絞ります。ソースに塩が少し要ることがあります。" }

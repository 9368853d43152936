id: baccala-alla-vicentina
title: { en: "Bacalà alla Vicentina", ja: "干し鱈のヴィチェンツァ風ミルク煮" }
shortTitle: { en: "Bacalà alla Vicentina", ja: "干し鱈のミルク煮" }
tagline: { en: "Stockfish left for hours to murmur in milk and oil", ja: "干し鱈を、牛乳とオイルで混ぜずに4時間半" }
aliases: ["baccalà alla vicentina", "バッカラ", "ほしだら"]
course: main
region: Veneto
baseServings: 4
difficulty: 3
keepsMin: 20
intro:
  en: "Vicenza has a confraternity to guard this recipe, and a verb, pipare, for the way the pot should puff like a pipe. It is never stirred. After four and a half hours the milk and oil have become one sauce. Begin three days ahead, and serve it with polenta."
  ja: "ヴィチェンツァには、この料理を守る協会があり、鍋がパイプのようにぽっぽっと息をする様子を指す「ピパーレ」という言葉まであります。決して混ぜません。4時間半で牛乳とオイルがひとつのソースになります。3日前から始め、ポレンタを添えます。"
tradition: { en: "The proportions of the confraternity of Sandrigo, with anchovy for its salted sardines.", ja: "サンドリーゴの協会の配合にならい、塩漬けいわしの代わりにアンチョビを使います。" }
portion: { en: "About 80 g of dried fish each; it is very rich.", ja: "1人あたり乾燥で80gほど。とても濃厚です。" }
storage: { en: "It is held to be best after a night in the fridge.", ja: "冷蔵で一晩おいたものが最上とされます。" }
tools:
  - key: pot
    sizes:
      - { upTo: 6, name: { en: "20 cm heavy pot", ja: "20cmの厚手の鍋" } }
      - { upTo: 12, name: { en: "26 cm heavy pot", ja: "26cmの厚手の鍋" } }
      - { upTo: 20, name: { en: "32 cm heavy pot", ja: "32cmの厚手の鍋" } }
  - name: { en: "mallet, and a lidded tub for soaking", ja: "木づちと、ふたつきの保存容器" }
ingredients:
  - { ingredientId: stockfish, quantity: 330, unit: g, weight: 52, defining: true, note: { en: "dry weight", ja: "乾燥重量" } }
  - { ingredientId: onion, quantity: 100, unit: g, weight: 8 }
  - { ingredientId: olive-oil, quantity: 165, unit: ml, weight: 13 }
  - { ingredientId: anchovy, quantity: 12, unit: g, weight: 5 }
  - { ingredientId: parsley, quantity: 5, unit: g, weight: 1 }
  - { ingredientId: soft-flour, quantity: 20, unit: g, weight: 1 }
  - { ingredientId: milk, quantity: 165, unit: ml, weight: 16, defining: true }
  - { ingredientId: grana-padano, quantity: 17, unit: g, weight: 4 }
  - { ingredientId: salt, quantity: 4, unit: g, weight: 0 }
steps:
  - key: soak
    label: { en: "Start soaking the fish", ja: "干し鱈を水につける" }
    text: { en: "Beat the {stockfish} with a mallet to loosen its fibres, and submerge it in cold water in the fridge. Change the water morning and evening.", ja: "{stockfish}を木づちでたたいて繊維をゆるめ、冷水に沈めて冷蔵する。朝と晩に水を替える。" }
    durationMin: 1440
    handsMin: 8
    after: []
  - key: soak-on
    label: { en: "Change the water, soak on", ja: "水を替えて戻し続ける" }
    text: { en: "Rinse it, renew the water, and soak for another day and a half, still changing it twice a day.", ja: "洗って新しい水に替え、さらに1日半戻す。水は引き続き1日2回替える。" }
    cue: { en: "It bends easily, with no hard core at the thickest part.", ja: "楽に曲がり、いちばん厚いところにも芯がない。" }
    durationMin: 2160
    handsMin: 3
    after: [{ step: soak, maxWaitMin: 600, keep: fridge }]
  - key: cut
    label: { en: "Bone and flour the fish", ja: "骨を除いて粉をまぶす" }
    text: { en: "Slice the {onion}, chop the {parsley} and grate the {grana-padano}. Bone the {stockfish}, leaving the skin, cut it into 5 cm squares and dust with the {soft-flour}.", ja: "{onion}は薄切りにし、{parsley}は刻み、{grana-padano}はすりおろす。{stockfish}は皮を残して骨を除き、5cm角に切って{soft-flour}をまぶす。" }
    durationMin: 18
    growth: { by: batch, servingsPerBatch: 6 }
    perishable: true
    after: [{ step: soak-on, maxWaitMin: 900, keep: fridge }]
  - key: pack
    label: { en: "Soften the onion, pack the pot", ja: "玉ねぎを炒めて鍋に詰める" }
    text: { en: "In the {@pot}, soften the onion in {olive-oil:1/3} over a low flame, without colour, and melt in the {anchovy} and parsley. Pack in the fish tightly. Add the {milk}, the cheese and the remaining {olive-oil:2/3}, and bring just to a simmer.", ja: "{@pot}で玉ねぎを{olive-oil:1/3}で弱火で色づけずに炒め、{anchovy}とパセリをなじませる。鱈をすき間なく詰め、{milk}、チーズ、残りの{olive-oil:2/3}を加えて、沸く直前まで温める。" }
    durationMin: 16
    equipment: burner
    vessel: pot
    after: [{ step: cut, maxWaitMin: 20 }]
  - key: first
    label: { en: "Let it murmur", ja: "とろ火で煮始める" }
    text: { en: "Cook over the very lowest flame, lid ajar. Never stir.", ja: "ふたをずらし、とろ火で煮る。決して混ぜない。" }
    why: { en: "A spoon would break the fish, and a boil would curdle the milk.", ja: "混ぜれば身が崩れ、沸かせば牛乳が分離します。" }
    durationMin: 50
    handsMin: 1
    timerMinutes: 49
    equipment: burner
    vessel: pot
    after: [{ step: pack, maxWaitMin: 1 }]
  - key: second
    label: { en: "Swirl the pot (hour 2)", ja: "鍋を回す（2時間目）" }
    text: { en: "Swirl the pot to free the bottom, and add a splash of milk if the fish is uncovered. Relight the flame if the hob has switched itself off.", ja: "鍋を水平に回して底をはがし、身が出ていれば牛乳を少し足す。コンロが自動消火していたら、つけ直す。" }
    durationMin: 55
    handsMin: 1
    timerMinutes: 54
    equipment: burner
    vessel: pot
    after: [{ step: first, maxWaitMin: 10 }]
  - key: third
    label: { en: "Swirl the pot (hour 3)", ja: "鍋を回す（3時間目）" }
    text: { en: "Swirl the pot to free the bottom, and add a splash of milk if the fish is uncovered. Relight the flame if the hob has switched itself off.", ja: "鍋を水平に回して底をはがし、身が出ていれば牛乳を少し足す。コンロが自動消火していたら、つけ直す。" }
    durationMin: 55
    handsMin: 1
    timerMinutes: 54
    equipment: burner
    vessel: pot
    after: [{ step: second, maxWaitMin: 10 }]
  - key: fourth
    label: { en: "Swirl the pot (hour 4)", ja: "鍋を回す（4時間目）" }
    text: { en: "Swirl the pot to free the bottom, and add a splash of milk if the fish is uncovered. Relight the flame if the hob has switched itself off.", ja: "鍋を水平に回して底をはがし、身が出ていれば牛乳を少し足す。コンロが自動消火していたら、つけ直す。" }
    durationMin: 55
    handsMin: 1
    timerMinutes: 54
    equipment: burner
    vessel: pot
    after: [{ step: third, maxWaitMin: 10 }]
  - key: fifth
    label: { en: "Swirl the pot (hour 5)", ja: "鍋を回す（5時間目）" }
    text: { en: "Swirl the pot to free the bottom, and add a splash of milk if the fish is uncovered. Relight the flame if the hob has switched itself off.", ja: "鍋を水平に回して底をはがし、身が出ていれば牛乳を少し足す。コンロが自動消火していたら、つけ直す。" }
    durationMin: 55
    handsMin: 1
    timerMinutes: 54
    equipment: burner
    vessel: pot
    after: [{ step: fourth, maxWaitMin: 10 }]
  - key: taste
    label: { en: "Season and turn off", ja: "味をととのえて火を止める" }
    text: { en: "Taste, add as much of the {salt} as it needs, swirl, and turn off the heat. If it will wait over an hour, cool it quickly and refrigerate it.", ja: "味をみて{salt}を必要なだけ加え、鍋を回して火を止める。1時間以上おくなら、手早く冷まして冷蔵する。" }
    cue: { en: "Ivory and creamy, and the fish yields to a spoon.", ja: "象牙色のクリーム状になり、身がスプーンで切れる。" }
    durationMin: 2
    equipment: burner
    vessel: pot
    after: [{ step: fifth, maxWaitMin: 10 }]
  - key: reheat
    label: { en: "Warm it slowly", ja: "ゆっくり温める" }
    text: { en: "Add a splash of milk, cover, and warm it over the lowest flame.", ja: "牛乳を少し足してふたをし、とろ火で温める。" }
    durationMin: 18
    handsMin: 1
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: reheating
    after: [{ step: taste, maxWaitMin: 1440, keep: fridge }]
  - key: off
    label: { en: "Swirl and turn off", ja: "鍋を回して火を止める" }
    text: { en: "When it is hot right through, swirl once and turn off the heat.", ja: "芯まで熱くなったら鍋をひと回しし、火を止める。" }
    durationMin: 1
    equipment: burner
    vessel: reheating
    after: [{ step: reheat, maxWaitMin: 10 }]
  - key: serve
    label: { en: "Serve", ja: "盛りつける" }
    text: { en: "Lift the pieces out whole on to warm plates, and spoon the sauce over.", ja: "崩さないようにすくって温めた皿に盛り、ソースをかける。" }
    durationMin: 2
    after: [{ step: off, maxWaitMin: 20 }]
substitutes:
  - originalId: stockfish
    substituteIngredientId: boudara
    fidelity: 0.88
    flavourNote: { en: "A stronger dried-fish scent, which the milk softens.", ja: "干物の香りが強めですが、牛乳で丸くなります。" }
    textureNote: { en: "Firmer flakes that stand the long cooking well.", ja: "身がしっかりしていて、長く煮ても崩れません。" }
    processNote: { en: "Thick pieces may need two more days' soaking.", ja: "厚いものは、戻すのに2日ほど余計にかかります。" }
  - originalId: stockfish
    substituteIngredientId: lightly-salted-cod
    fidelity: 0.3
    quantityFactor: 2
    flavourNote: { en: "A pleasant cod in milk, but a much lesser dish.", ja: "たらのミルク煮としてはおいしいものの、別の料理に近くなります。" }
    textureNote: { en: "Fragile, and the sauce stays thin and oily.", ja: "身はもろく、ソースはゆるく油が浮きます。" }
    processNote: { en: "No soaking, 25 minutes' cooking, and little or no salt.", ja: "戻さず、煮るのは25分。塩はほとんど要りません。" }
    steps:
      - { step: soak, drop: true }
      - { step: soak-on, drop: true }
      - { step: first, durationMin: 26, timerMinutes: 25 }
      - { step: second, drop: true }
      - { step: third, drop: true }
      - { step: fourth, drop: true }
      - { step: fifth, drop: true }

id: pollo-alla-potentina
title: { en: "Pollo alla Potentina", ja: "鶏肉のポテンツァ風煮込み" }
shortTitle: { en: "Pollo alla Potentina", ja: "ポテンツァ風の鶏煮込み" }
tagline: { en: "Chicken browned in lard and stewed with tomato and chilli", ja: "ラードで焼いた骨付き鶏を、トマトと唐辛子で煮る" }
aliases: ["Potenza chicken", "とりにく", "鶏のトマト煮"]
course: main
region: Basilicata
baseServings: 4
difficulty: 1
keepsMin: 15
intro:
  en: "In the mountains around Potenza the cooking fat was the pig's, and the spice was chilli. The two give this plain tomato stew a depth that oil alone cannot. The herbs go in raw, at the end."
  ja: "山あいのポテンツァでは、料理の脂といえば豚、香辛料といえば唐辛子でした。この二つが、素朴なトマト煮にオイルだけでは出ないこくを与えます。香草は最後に、生のまま加えます。"
tradition: { en: "The Sunday dish of Lucanian homes, often with roast potatoes and a grating of pecorino.", ja: "バジリカータの家庭の日曜料理です。焼いたじゃがいもを添え、ペコリーノをふることもあります。" }
portion: { en: "Two or three pieces each, with plenty of sauce.", ja: "1人2〜3切れに、ソースをたっぷり。" }
storage: { en: "It keeps for two days in the fridge, and grows hotter as it stands.", ja: "冷蔵で2日。おくほど辛みが増します。" }
safety: { en: "Chicken must reach 75 °C at the bone for 1 minute.", ja: "骨のきわで75℃、1分以上加熱します。" }
tools:
  - key: pan
    sizes:
      - { upTo: 6, name: { en: "28 cm lidded pan", ja: "ふたつきの28cmの浅鍋" } }
      - { upTo: 20, name: { en: "34 cm casserole", ja: "34cmの厚手の鍋" } }
ingredients:
  - { ingredientId: chicken-on-the-bone, quantity: 900, unit: g, weight: 35, defining: true }
  - { ingredientId: salt, quantity: 8, unit: g, weight: 0 }
  - { ingredientId: onion, quantity: 150, unit: g, weight: 6 }
  - { ingredientId: lard, quantity: 30, unit: g, weight: 13 }
  - { ingredientId: dried-chilli, quantity: 2, unit: piece, weight: 18, defining: true }
  - { ingredientId: white-wine, quantity: 100, unit: ml, weight: 4 }
  - { ingredientId: tinned-tomato, quantity: 400, unit: g, weight: 18, defining: true }
  - { ingredientId: basil, quantity: 5, unit: g, weight: 3 }
  - { ingredientId: parsley, quantity: 5, unit: g, weight: 3 }
steps:
  - key: prep
    label: { en: "Slice the onion, salt the bird", ja: "玉ねぎを切り、鶏に塩" }
    text: { en: "Slice the {onion}, seed the {dried-chilli} and crush the {tinned-tomato} by hand. Last, dry the {chicken-on-the-bone} and rub in the {salt}, then wash up.", ja: "{onion}は薄切りにし、{dried-chilli}は種を除き、{tinned-tomato}は手でつぶす。最後に{chicken-on-the-bone}の水けをふいて{salt}をすり込み、道具と手を洗う。" }
    durationMin: 10
    growth: { by: batch, servingsPerBatch: 8 }
    perishable: true
    after: []
  - key: brown
    label: { en: "Brown in lard", ja: "ラードで焼く" }
    text: { en: "Melt the {lard} in the {@pan} over a medium flame and brown the chicken, skin first, for 10 minutes. Push it aside and soften the onion and chilli in the fat.", ja: "{@pan}に{lard}を中火で溶かし、鶏を皮から10分焼く。肉を端に寄せ、出た脂で玉ねぎと唐辛子を炒める。" }
    why: { en: "Chilli gives its heat to fat, not to water, so it goes in before the tomato.", ja: "唐辛子の辛みは水ではなく脂に移るので、トマトより先に入れます。" }
    cue: { en: "The skin is gold, and the onion has collapsed.", ja: "皮がきつね色になり、玉ねぎがくたっとする。" }
    durationMin: 14
    growth: { by: batch, servingsPerBatch: 4 }
    equipment: burner
    vessel: stew
    after: [{ step: prep, maxWaitMin: 120, keep: fridge }]
  - key: stew
    label: { en: "Stew with the tomato", ja: "トマトで煮込む" }
    text: { en: "Boil the {white-wine} almost dry, add the tomato, and simmer over a low flame for 35 minutes, lid ajar.", ja: "{white-wine}を注いでほぼ煮きり、トマトを加える。ふたをずらして弱火で35分煮る。" }
    durationMin: 38
    handsMin: 3
    timerMinutes: 35
    equipment: burner
    vessel: stew
    after: [{ step: brown, maxWaitMin: 2 }]
  - key: taste
    label: { en: "Check and taste", ja: "火の通りと辛さをみる" }
    text: { en: "Check that the thickest piece has held 75 °C for a minute. Taste, remove the chilli if it is hot enough, and turn off the heat. Refrigerate it if it will wait over an hour.", ja: "厚い肉の中心が75℃を1分保ったことを確かめる。味をみて、辛さが十分なら唐辛子を除き、火を止める。1時間以上おくなら冷まして冷蔵する。" }
    cue: { en: "Red fat beads on the surface.", ja: "表面に赤い脂が浮く。" }
    durationMin: 2
    equipment: burner
    vessel: stew
    after: [{ step: stew, maxWaitMin: 10 }]
  - key: reheat
    label: { en: "Reheat", ja: "温め直す" }
    text: { en: "Loosen with a little water, cover, and heat through over a low flame.", ja: "水少々でのばしてふたをし、弱火で芯まで温める。" }
    durationMin: 11
    handsMin: 1
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: reheating
    after: [{ step: taste, maxWaitMin: 1440, keep: fridge }]
  - key: herbs
    label: { en: "Tear in the herbs", ja: "香草をちぎり入れる" }
    text: { en: "Tear in the {basil} and {parsley}, cover, and turn off the heat.", ja: "{basil}と{parsley}をちぎって加え、ふたをして火を止める。" }
    durationMin: 1
    equipment: burner
    vessel: reheating
    after: [{ step: reheat, maxWaitMin: 10 }]
  - key: serve
    label: { en: "Serve", ja: "盛りつける" }
    text: { en: "Serve in warm shallow bowls, with all the sauce.", ja: "温めた深皿に、ソースごと盛る。" }
    durationMin: 2
    after: [{ step: herbs, maxWaitMin: 15 }]
substitutes:
  - originalId: lard
    substituteIngredientId: olive-oil-refined
    fidelity: 0.5
    unit: ml
    flavourNote: { en: "Lighter, without the sweetness of pork under the tomato.", ja: "軽くなり、トマトの奥にある豚の甘みが消えます。" }
    textureNote: { en: "The sauce clings less.", ja: "ソースのからみが弱くなります。" }
    processNote: { en: "Brown in it just the same.", ja: "焼き方は同じです。" }

id: coniglio-alla-ligure
title: { en: "Coniglio alla Ligure", ja: "うさぎのリグーリア風煮込み" }
shortTitle: { en: "Coniglio alla Ligure", ja: "うさぎの煮込み" }
tagline: { en: "Rabbit braised with small olives, pine nuts and red wine", ja: "小粒のオリーブと松の実、赤ワインでうさぎを煮る" }
aliases: ["Ligurian rabbit", "コニッリョ", "兎"]
course: main
region: Liguria
baseServings: 4
difficulty: 2
keepsMin: 15
intro:
  en: "Behind Liguria's coast there is little pasture, and the meat of the hill villages was rabbit. It is lean and delicate, so it is braised gently with what grows on the same terraces: olives, rosemary, bay and a light red wine."
  ja: "海のすぐ後ろに山が迫るリグーリアでは、肉といえばうさぎでした。脂が少なく繊細な肉を、同じ段々畑で育つオリーブ、ローズマリー、ローリエと、軽い赤ワインで静かに煮ます。"
tradition: { en: "The style of the western Riviera, where the wine is Rossese. Further east it is made with white wine.", ja: "ロッセーゼ種の赤ワインを使う西リヴィエラの作り方です。東のほうでは白ワインで作ります。" }
portion: { en: "A 1 kg rabbit serves four.", ja: "1kgのうさぎ1羽で4人分です。" }
storage: { en: "It can be braised a day ahead. Thaw frozen rabbit in the fridge a day before you begin.", ja: "前日に煮ておけます。冷凍の肉は、作り始める前日から冷蔵庫で解凍します。" }
safety: { en: "Cook to at least 75 °C at the bone for 1 minute. Chopped rabbit bones splinter, so look for fragments.", ja: "骨のきわで75℃、1分以上加熱します。うさぎの骨は割れやすいので、かけらに注意してください。" }
tools:
  - key: pot
    sizes:
      - { upTo: 6, name: { en: "26 cm casserole", ja: "26cmの厚手の鍋" } }
      - { upTo: 20, name: { en: "34 cm casserole", ja: "34cmの厚手の鍋" } }
ingredients:
  - { ingredientId: rabbit, quantity: 1000, unit: g, weight: 42, defining: true }
  - { ingredientId: salt, quantity: 6, unit: g, weight: 0 }
  - { ingredientId: onion, quantity: 120, unit: g, weight: 3 }
  - { ingredientId: garlic, quantity: 2, unit: piece, weight: 3 }
  - { ingredientId: olive-oil, quantity: 50, unit: ml, weight: 5 }
  - { ingredientId: rosemary, quantity: 1, unit: piece, weight: 5 }
  - { ingredientId: bay-leaf, quantity: 2, unit: piece, weight: 2 }
  - { ingredientId: red-wine, quantity: 200, unit: ml, weight: 8, note: { en: "light, with little tannin", ja: "渋みの少ない軽いもの" } }
  - { ingredientId: water, quantity: 150, unit: ml, weight: 0 }
  - { ingredientId: taggiasca-olives, quantity: 80, unit: g, weight: 20, defining: true }
  - { ingredientId: pine-nuts, quantity: 25, unit: g, weight: 12 }
steps:
  - key: prep
    label: { en: "Chop the onion, salt the meat", ja: "玉ねぎを刻み、肉に塩" }
    text: { en: "Chop the {onion} and {garlic} finely. Dry the {rabbit}, pick off any splinters of bone, and rub in the {salt}. Wash the board, knife and hands.", ja: "{onion}と{garlic}をみじん切りにする。{rabbit}は水けをふいて骨のかけらを除き、{salt}をすり込む。まな板、包丁、手を洗う。" }
    durationMin: 12
    growth: { by: batch, servingsPerBatch: 8 }
    perishable: true
    after: []
  - key: brown
    label: { en: "Colour the meat", ja: "肉に焼き色をつける" }
    text: { en: "Heat the {olive-oil} in the {@pot} over a medium flame and colour the meat on all sides. Add the onion, garlic, {rosemary} and {bay-leaf} for the last 4 minutes.", ja: "{@pot}に{olive-oil}を中火で熱し、肉の全面を焼く。最後の4分で玉ねぎ、にんにく、{rosemary}、{bay-leaf}を加えて炒める。" }
    cue: { en: "Pale gold, and the sound has changed from a hiss to a crackle.", ja: "薄いきつね色になり、水のはぜる音が油の音に変わる。" }
    why: { en: "Lean meat turns stringy under a hard, dark crust, so stop early.", ja: "脂の少ない肉は、強く焼くと表面が筋ばります。淡い色で止めます。" }
    durationMin: 14
    growth: { by: batch, servingsPerBatch: 4 }
    equipment: burner
    vessel: braise
    after: [{ step: prep, maxWaitMin: 120, keep: fridge }]
  - key: braise
    label: { en: "Braise in the wine", ja: "ワインで煮込む" }
    text: { en: "Boil the {red-wine} in the pot for 2 minutes. Add the {water}, cover, and simmer over the lowest flame for 35 minutes.", ja: "{red-wine}を注いで2分沸かす。{water}を加えてふたをし、ごく弱火で35分煮る。" }
    durationMin: 38
    handsMin: 3
    timerMinutes: 35
    equipment: burner
    vessel: braise
    after: [{ step: brown, maxWaitMin: 2 }]
  - key: olives
    label: { en: "Add olives and pine nuts", ja: "オリーブと松の実を加える" }
    text: { en: "Turn the pieces, add the {taggiasca-olives} and {pine-nuts}, and simmer on with the lid ajar.", ja: "肉を返して{taggiasca-olives}と{pine-nuts}を加え、ふたをずらして煮続ける。" }
    why: { en: "Added sooner, the olives make the sauce bitter.", ja: "早く入れると、オリーブの苦みがソースに出ます。" }
    durationMin: 20
    handsMin: 2
    timerMinutes: 18
    equipment: burner
    vessel: braise
    after: [{ step: braise, maxWaitMin: 8 }]
  - key: test
    label: { en: "Test and taste", ja: "火の通りと味をみる" }
    text: { en: "Test a thigh, remove the herbs, taste and turn off the heat. If it will wait over an hour, cool it quickly and refrigerate it.", ja: "もも肉の煮え具合を確かめ、香草を除いて味をみて、火を止める。1時間以上おくなら、手早く冷まして冷蔵する。" }
    cue: { en: "The meat is drawing back from the bone, and is over 75 °C there.", ja: "肉が骨から離れかけ、骨のきわが75℃を超えている。" }
    durationMin: 2
    equipment: burner
    vessel: braise
    after: [{ step: olives, maxWaitMin: 8 }]
  - key: reheat
    label: { en: "Reheat gently", ja: "静かに温め直す" }
    text: { en: "Add a splash of water, cover, and heat through over a low flame.", ja: "水を少し足してふたをし、弱火で芯まで温める。" }
    durationMin: 11
    handsMin: 1
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: reheating
    after: [{ step: test, maxWaitMin: 1440, keep: fridge }]
  - key: glaze
    label: { en: "Coat in the sauce", ja: "ソースをからめる" }
    text: { en: "Turn the pieces in the bubbling sauce until they shine, then cover and turn off the heat.", ja: "煮立つソースの中で肉を返してつやを出し、ふたをして火を止める。" }
    rescue: { en: "If only oil is left, shake in two spoonfuls of hot water.", ja: "油だけになっていたら、湯を大さじ2ほど加えて揺すります。" }
    durationMin: 2
    equipment: burner
    vessel: reheating
    after: [{ step: reheat, maxWaitMin: 8 }]
  - key: serve
    label: { en: "Serve", ja: "盛りつける" }
    text: { en: "Share out the pieces, with olives and pine nuts on top. Warn the table if the olives have stones.", ja: "肉を盛り分け、オリーブと松の実をのせる。種つきのオリーブなら、ひとこと添える。" }
    durationMin: 2
    after: [{ step: glaze, maxWaitMin: 15 }]
substitutes:
  - originalId: rabbit
    substituteIngredientId: chicken-on-the-bone
    fidelity: 0.5
    flavourNote: { en: "Fattier, without rabbit's faintly herbal sweetness.", ja: "脂が多く、うさぎの草を思わせる甘みはありません。" }
    textureNote: { en: "Softer and looser than rabbit's close grain.", ja: "きめの詰まったうさぎより、やわらかくほぐれます。" }
    processNote: { en: "Pour off half the fat, leave out the water, and braise 20 minutes less.", ja: "脂を半分捨て、水は加えず、煮る時間を20分短くします。" }
    drops: [water]
    steps:
      - step: braise
        durationMin: 18
        timerMinutes: 15
        text: { en: "Spoon off half the fat and boil the {red-wine} in the pot for 2 minutes. Cover and simmer over the lowest flame for 15 minutes.", ja: "脂を半分除き、{red-wine}を注いで2分沸かす。ふたをしてごく弱火で15分煮る。" }
  - originalId: taggiasca-olives
    substituteIngredientId: kalamata-olives
    fidelity: 0.7
    quantityFactor: 0.8
    flavourNote: { en: "Saltier and more winey; less sweet and nutty.", ja: "塩けと酸味が強く、ナッツのような甘みは控えめです。" }
    textureNote: { en: "Much larger and fleshier.", ja: "ずっと大粒で肉厚です。" }
    processNote: { en: "Rinse and halve them.", ja: "洗って半分に切ります。" }
  - originalId: taggiasca-olives
    substituteIngredientId: green-olives
    fidelity: 0.5
    flavourNote: { en: "Sharp and briny where Taggiasca is ripe and mild.", ja: "熟した丸みはなく、青い香りと塩けが立ちます。" }
    textureNote: { en: "They stay firm.", ja: "煮てもかたさが残ります。" }
    processNote: { en: "Rinse them well and crush them lightly.", ja: "よく洗い、軽くつぶして加えます。" }

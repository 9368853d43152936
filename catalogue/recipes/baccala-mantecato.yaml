id: baccala-mantecato
title: { en: "Baccalà Mantecato", ja: "バッカラ・マンテカート" }
shortTitle: { en: "Baccalà Mantecato", ja: "干し鱈のペースト" }
tagline: { en: "Stockfish whipped with oil to a white cream", ja: "戻した干し鱈を、オイルで白く練り上げる" }
aliases: ["whipped cod", "ほしだら"]
course: starter
region: Veneto
baseServings: 4
difficulty: 2
keepsMin: 20
intro:
  en: "The first thing on the counter of a Venetian wine bar. What Venice calls baccalà is unsalted stockfish, and its own gelatine holds the oil as an egg would: there is no potato, cream or cheese. The soaking begins three days ahead."
  ja: "ヴェネツィアの立ち飲み屋に必ず並ぶ一品です。この街でバッカラと呼ぶのは、塩をせずに干した鱈のこと。そのゼラチン質が卵のようにオイルを抱き込むので、じゃがいもも生クリームも使いません。3日前から戻し始めます。"
tradition: { en: "The Venetian method, with oil alone. Grilled polenta is as usual as bread; some cooks poach in milk.", ja: "オイルだけで練るヴェネツィアの作り方です。パンの代わりに焼いたポレンタも定番で、牛乳でゆでる人もいます。" }
portion: { en: "Three slices each.", ja: "1人3切れです。" }
storage: { en: "It keeps for two days, covered, in the fridge.", ja: "密閉して冷蔵で2日もちます。" }
tools:
  - name: { en: "mallet, and a lidded tub for soaking", ja: "木づちと、ふたつきの保存容器" }
  - name: { en: "saucepan and electric whisk", ja: "片手鍋とハンドミキサー" }
ingredients:
  - { ingredientId: stockfish, quantity: 120, unit: g, weight: 62, defining: true, note: { en: "dry weight", ja: "乾燥重量" } }
  - { ingredientId: garlic, quantity: 1, unit: piece, weight: 5 }
  - { ingredientId: bay-leaf, quantity: 1, unit: piece, weight: 2 }
  - { ingredientId: olive-oil, quantity: 120, unit: ml, weight: 26, defining: true, note: { en: "a mild one", ja: "香りの穏やかなもの" } }
  - { ingredientId: salt, quantity: 3, unit: g, weight: 0 }
  - { ingredientId: parsley, quantity: 3, unit: g, weight: 2 }
  - { ingredientId: baguette, quantity: 120, unit: g, weight: 3 }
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
  - key: poach
    label: { en: "Poach the fish", ja: "鱈をゆでる" }
    text: { en: "Cover the fish with cold water, add the {garlic} and {bay-leaf}, bring to a simmer, skim, and cook over a low flame for 25 minutes.", ja: "鱈にかぶるくらいの水を注ぎ、{garlic}と{bay-leaf}を加えて火にかける。沸いたらあくを取り、弱火で25分ゆでる。" }
    durationMin: 35
    handsMin: 10
    timerMinutes: 25
    equipment: burner
    vessel: pan
    after: [{ step: soak-on, maxWaitMin: 900, keep: fridge }]
  - key: lift
    label: { en: "Lift it out", ja: "引き上げる" }
    text: { en: "Turn off the heat and lift out the fish. Keep the liquor.", ja: "火を止めて鱈を引き上げる。ゆで汁は取っておく。" }
    cue: { en: "It falls into flakes under a fork.", ja: "フォークでほろりとほぐれる。" }
    durationMin: 1
    equipment: burner
    vessel: pan
    after: [{ step: poach, maxWaitMin: 4 }]
  - key: whip
    label: { en: "Whip in the oil", ja: "オイルで練り上げる" }
    text: { en: "Pick out every bone, keeping a little soft skin. While the fish is warm, beat it to threads, then beat in the {olive-oil} in a thin stream. Add the {salt} by pinches, tasting.", ja: "骨を残らず除き、やわらかい皮は少し残す。温かいうちにミキサーで繊維状にほぐし、{olive-oil}を糸のようにたらしながら練る。{salt}は味をみながら少しずつ加える。" }
    cue: { en: "White and light, with the fibres still visible.", ja: "白くふんわりし、繊維はまだ見える。" }
    why: { en: "Only warm gelatine takes up the oil. A blade would make a paste.", ja: "ゼラチン質は温かいうちしかオイルを抱きません。刃で回すと、すり身になります。" }
    rescue: { en: "If oil seeps out, beat in a spoonful of hot liquor.", ja: "油がにじんだら、熱いゆで汁をひとさじ加えて練ります。" }
    durationMin: 18
    growth: { by: batch, servingsPerBatch: 8 }
    after: [{ step: lift, maxWaitMin: 8 }]
  - key: serve
    label: { en: "Heap on bread", ja: "パンにのせて出す" }
    text: { en: "Slice the {baguette}, fork up the fish, heap it on and snip the {parsley} over.", ja: "{baguette}を切り、鱈をフォークでほぐしてこんもりのせ、{parsley}を刻んで散らす。" }
    durationMin: 3
    growth: { by: batch, servingsPerBatch: 8 }
    after: [{ step: whip, maxWaitMin: 1440, keep: fridge }]
substitutes:
  - originalId: stockfish
    substituteIngredientId: boudara
    fidelity: 0.88
    flavourNote: { en: "Also cod dried without salt, and a little stronger in smell.", ja: "同じ無塩の干し鱈で、香りはやや強めです。" }
    textureNote: { en: "Coarser threads, which whip almost as well.", ja: "繊維は粗めですが、よく練り上がります。" }
    processNote: { en: "Buy it cut small; thick pieces may need two days more.", ja: "小さく切ったものを。厚いものは、戻すのに2日ほど余計にかかります。" }
  - originalId: stockfish
    substituteIngredientId: lightly-salted-cod
    fidelity: 0.4
    quantityFactor: 3
    flavourNote: { en: "Clean and bland, without the depth that drying gives.", ja: "干した深みがなく、あっさりした味です。" }
    textureNote: { en: "Wetter and looser, since it has little gelatine.", ja: "ゼラチン質が少なく、水っぽくゆるめです。" }
    processNote: { en: "No soaking, a short poach, and probably no salt.", ja: "戻さず、短くゆでます。塩はほとんど要りません。" }
    steps:
      - { step: soak, drop: true }
      - { step: soak-on, drop: true }
      - step: poach
        durationMin: 13
        handsMin: 6
        timerMinutes: 7
        text: { en: "Cover the {stockfish} with cold water, add the {garlic} and {bay-leaf}, bring to a simmer, and cook over a low flame for 7 minutes.", ja: "{stockfish}にかぶるくらいの水を注ぎ、{garlic}と{bay-leaf}を加えて火にかける。沸いたら弱火で7分ゆでる。" }

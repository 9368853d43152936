id: peposo
title: { en: "Peposo dell'Impruneta", ja: "ペポーゾ（牛すね肉の黒胡椒煮込み）" }
shortTitle: { en: "Peposo", ja: "ペポーゾ" }
tagline: { en: "Beef shin stewed in Chianti with a great deal of black pepper", ja: "牛すね肉を、キャンティとたっぷりの黒こしょうで煮込む" }
aliases: ["peppered beef stew", "ぎゅうすね", "くろこしょうにこみ", "赤ワイン煮"]
course: main
region: Toscana
baseServings: 4
difficulty: 1
keepsMin: 15
intro:
  en: "The tile-makers of Impruneta are said to have left this at the mouth of their kilns. The meat is not browned and there is no soffritto: three hours turn the shin's sinew into the sauce, and the pepper from sharp to warm."
  ja: "インプルネータの瓦職人が、窯の口に置いて煮たと伝わる料理です。肉に焼き色はつけず、香味野菜も炒めません。3時間かけるうちに、すねの筋が溶けてソースになり、こしょうの辛みは丸い温かさに変わります。"
tradition: { en: "This is the older form, without tomato. Many Florentine kitchens add a spoonful of concentrate.", ja: "トマトを使わない古い形です。フィレンツェでは、トマトペーストをひとさじ加える店も多くあります。" }
portion: { en: "200 g of raw shin each, which cooks down to a modest main course.", ja: "1人あたり生で200g。煮縮むので、メインとして控えめな一皿です。" }
storage: { en: "Better the next day. It keeps for two days in the fridge; reheat it to a full simmer.", ja: "翌日のほうがおいしくなります。冷蔵で2日。全体が煮立つまで温め直してください。" }
tools:
  - key: pot
    sizes:
      - { upTo: 6, name: { en: "22 cm heavy pot", ja: "22cmの厚手の鍋" } }
      - { upTo: 12, name: { en: "26 cm heavy pot", ja: "26cmの厚手の鍋" } }
      - { upTo: 20, name: { en: "32 cm heavy pot", ja: "32cmの厚手の鍋" } }
ingredients:
  - { ingredientId: beef-shin, quantity: 800, unit: g, weight: 38, defining: true, note: { en: "lean, with its sinew", ja: "筋の入った赤身" } }
  - { ingredientId: black-pepper, quantity: 12, unit: g, weight: 27, defining: true, note: { en: "whole peppercorns", ja: "粒のもの" } }
  - { ingredientId: red-wine, quantity: 700, unit: ml, weight: 25, defining: true, note: { en: "a young Chianti", ja: "若いキャンティ" } }
  - { ingredientId: garlic, quantity: 5, unit: piece, weight: 7 }
  - { ingredientId: salt, quantity: 7, unit: g, weight: 0 }
  - { ingredientId: country-bread, quantity: 160, unit: g, weight: 3 }
steps:
  - key: cut
    label: { en: "Cut the beef, crack the pepper", ja: "肉を切り、こしょうを割る" }
    text:
      en: "Crack half of the {black-pepper} under a pan and leave the rest whole. Peel the {garlic}. Cut the {beef-shin} into 5 cm pieces, sinew and all, and pack everything into the {@pot} with the {salt}. Wash the board, knife and hands."
      ja: "{black-pepper}は半量を鍋底で粗く割り、残りは粒のままにする。{garlic}は皮をむく。{beef-shin}を筋ごと5cm角に切り、すべてを{salt}とともに{@pot}に詰める。まな板、包丁、手を洗う。"
    why: { en: "Ground pepper turns bitter over hours; cracked and whole grains give warmth and scent.", ja: "粉のこしょうは長く煮ると苦みが出ます。粗割りと粒なら、香りと温かい辛みが残ります。" }
    durationMin: 12
    growth: { by: proportion }
    perishable: true
    after: []
  - key: boil
    label: { en: "Bring the wine to a boil", ja: "ワインを注いで沸かす" }
    text: { en: "Pour in the {red-wine}, which should barely cover the meat, and set it over a medium flame, uncovered.", ja: "{red-wine}をひたひたに注ぎ、ふたをせずに中火にかける。" }
    durationMin: 12
    handsMin: 1
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: pot
    after: [{ step: cut, maxWaitMin: 30 }]
  - key: first
    label: { en: "Skim, cover and simmer", ja: "あくを取って煮込む" }
    text: { en: "Skim off the foam, leaving the pepper. Cover and turn the flame to its lowest.", ja: "こしょうをすくわないようにあくを取る。ふたをして、ごく弱火にする。" }
    cue: { en: "A bubble breaks every second or two.", ja: "1〜2秒に一度、ぽこりと泡が上がる。" }
    why: { en: "A hard boil squeezes the meat dry before the sinew has melted.", ja: "強く煮立てると、筋が溶ける前に肉がぱさつきます。" }
    durationMin: 60
    handsMin: 3
    timerMinutes: 57
    equipment: burner
    vessel: pot
    after: [{ step: boil, maxWaitMin: 5 }]
  - key: second
    label: { en: "Turn the meat", ja: "肉の上下を返す" }
    text: { en: "Turn the pieces and cover again. Check the flame, since many hobs switch themselves off after an hour or two.", ja: "肉の上下を返し、ふたを戻す。コンロは1〜2時間で自動消火することがあるので、火がついているか確かめる。" }
    durationMin: 60
    handsMin: 2
    timerMinutes: 58
    equipment: burner
    vessel: pot
    after: [{ step: first, maxWaitMin: 15 }]
  - key: third
    label: { en: "Simmer with the lid ajar", ja: "ふたをずらして煮詰める" }
    text: { en: "Check the flame again, scrape the bottom gently, and simmer on with the lid ajar.", ja: "もう一度火を確かめ、鍋底をそっとこそげる。ふたをずらして煮続ける。" }
    rescue: { en: "If the liquid falls below a third of the meat's height, add hot water, not raw wine.", ja: "煮汁が肉の高さの1/3を切ったら、ワインではなく湯を足します。" }
    durationMin: 55
    handsMin: 2
    timerMinutes: 53
    equipment: burner
    vessel: pot
    after: [{ step: second, maxWaitMin: 15 }]
  - key: finish
    label: { en: "Reduce and taste", ja: "仕上げて味をみる" }
    text: { en: "Uncover and reduce over a medium flame, crushing the garlic into the sauce. Taste for salt and turn off the heat. If it will wait over an hour, cool the pot in cold water and refrigerate it.", ja: "ふたを取って中火にし、にんにくをつぶしながら煮詰める。塩加減をみて火を止める。1時間以上おくなら、鍋ごと冷水で冷まして冷蔵する。" }
    cue: { en: "A spoon cuts the meat, and the sauce is dark and glossy.", ja: "肉がスプーンで切れ、煮汁に黒いつやが出る。" }
    durationMin: 5
    equipment: burner
    vessel: pot
    after: [{ step: third, maxWaitMin: 10 }]
  - key: reheat
    label: { en: "Reheat the stew", ja: "温め直す" }
    text: { en: "Add a splash of water, cover, and warm it over a low flame.", ja: "水を少し足してふたをし、弱火で温める。" }
    durationMin: 12
    handsMin: 1
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: reheating
    after: [{ step: finish, maxWaitMin: 1440, keep: fridge }]
  - key: hot
    label: { en: "Stir and turn off the heat", ja: "混ぜて火を止める" }
    text: { en: "Stir from the bottom, let it bubble throughout for a minute, then cover and turn off the heat.", ja: "底から混ぜ、全体を1分ふつふつと煮立ててから、ふたをして火を止める。" }
    durationMin: 2
    equipment: burner
    vessel: reheating
    after: [{ step: reheat, maxWaitMin: 10 }]
  - key: serve
    label: { en: "Serve with bread", ja: "パンを添えて出す" }
    text: { en: "Slice the {country-bread} thickly and spoon the meat and its sauce beside it, on warm plates.", ja: "{country-bread}を厚めに切って温めた皿に置き、肉を煮汁ごと盛る。" }
    durationMin: 2
    after: [{ step: hot, maxWaitMin: 20 }]
substitutes:
  - originalId: country-bread
    substituteIngredientId: baguette
    fidelity: 0.6
    flavourNote: { en: "Saltier than Tuscan bread, so season the stew lightly.", ja: "トスカーナのパンより塩けがあるので、煮込みの塩は控えめに。" }
    textureNote: { en: "More crust and less crumb to soak up the sauce.", ja: "皮が多く、煮汁を吸う部分は少なめです。" }
    processNote: { en: "Cut it on a long slant.", ja: "斜めに長く切ります。" }

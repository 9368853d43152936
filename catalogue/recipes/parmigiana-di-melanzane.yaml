id: parmigiana-di-melanzane
title: { en: "Parmigiana di Melanzane", ja: "なすのパルミジャーナ" }
shortTitle: { en: "Parmigiana", ja: "なすのパルミジャーナ" }
tagline: { en: "Fried aubergine baked in layers with tomato and mozzarella", ja: "揚げなす、トマト、モッツァレラの重ね焼き" }
aliases: ["eggplant parmesan", "茄子の重ね焼き", "メランザーネ"]
course: main
region: Campania
baseServings: 4
difficulty: 2
keepsMin: 30
intro:
  en: "Naples and Sicily both claim it; Parma has only lent the cheese. The aubergine is fried, the sauce is spread thinly, and there is no white sauce or mince. It is never eaten straight from the oven."
  ja: "ナポリとシチリアがともに本家を名乗る料理です。なすは必ず揚げ、ソースは薄く塗り、ホワイトソースもひき肉も入れません。焼きたては切らず、落ち着かせてから食べます。"
tradition: { en: "The Neapolitan form, with bare fried slices. Some families dip them in flour and egg, or use smoked provola.", ja: "素揚げで作るナポリの形です。粉と卵をつけて揚げる家や、燻製のプローヴォラを使う家もあります。" }
portion: { en: "A 10 × 8 cm piece each.", ja: "1人あたり10×8cmほどです。" }
storage: { en: "It keeps for two days in the fridge. Warm it at 160 °C for 20 minutes.", ja: "冷蔵で2日。160℃で20分温め直します。" }
safety: { en: "Do not leave the frying oil unattended, and dry the slices so that it does not spit.", ja: "揚げている間は火のそばを離れないでください。なすの水けは油はねのもとです。" }
tools:
  - key: dish
    sizes:
      - { upTo: 4, name: { en: "20 × 16 cm baking dish", ja: "20×16cmの耐熱皿" } }
      - { upTo: 8, name: { en: "30 × 22 cm baking dish", ja: "30×22cmの耐熱皿" } }
      - { upTo: 20, name: { en: "deep 38 × 28 cm tin", ja: "38×28cmの深い焼き型" } }
  - name: { en: "26 cm deep frying pan, and a saucepan", ja: "26cmの深型フライパンと片手鍋" }
ingredients:
  - { ingredientId: aubergine, quantity: 900, unit: g, weight: 35, defining: true }
  - { ingredientId: salt, quantity: 12, unit: g, weight: 0 }
  - { ingredientId: fior-di-latte, quantity: 200, unit: g, weight: 22, defining: true }
  - { ingredientId: parmigiano, quantity: 60, unit: g, weight: 12 }
  - { ingredientId: tinned-tomato, quantity: 600, unit: g, weight: 18 }
  - { ingredientId: olive-oil, quantity: 20, unit: ml, weight: 2 }
  - { ingredientId: garlic, quantity: 1, unit: piece, weight: 1 }
  - { ingredientId: basil, quantity: 10, unit: g, weight: 8 }
  - { ingredientId: frying-oil, quantity: 400, unit: ml, weight: 2, note: { en: "a guide; you need a depth of 1.5 cm", ja: "目安。深さ1.5cmあればよい" } }
steps:
  - key: drain
    label: { en: "Slice and drain", ja: "切って水けを抜く" }
    text: { en: "Slice the {aubergine} lengthways, 7 mm thick, layer it with {salt:3/4} in a colander and weight it. Slice the {fior-di-latte} on to kitchen paper and chill it. Grate the {parmigiano}.", ja: "{aubergine}を縦に7mm厚さに切り、{salt:3/4}をふってざるに重ね、重しをする。{fior-di-latte}は薄切りにしてペーパーにはさみ、冷蔵する。{parmigiano}はすりおろす。" }
    why: { en: "Whatever water stays in the aubergine and the cheese will end up in the dish.", ja: "なすとチーズに残った水分は、すべて焼き皿の底にたまります。" }
    durationMin: 55
    handsMin: 12
    growth: { by: proportion, part: hands }
    after: []
  - key: sauce
    label: { en: "Simmer the sauce", ja: "トマトソースを煮る" }
    text: { en: "Colour the {garlic} in the {olive-oil}, add the crushed {tinned-tomato} and {salt:1/4}, and simmer uncovered over a low flame.", ja: "片手鍋で{garlic}を{olive-oil}で色づけ、つぶした{tinned-tomato}と{salt:1/4}を加える。ふたをせず弱火で煮る。" }
    durationMin: 25
    handsMin: 4
    timerMinutes: 21
    equipment: burner
    vessel: saucepan
    after: []
  - key: thick
    label: { en: "Finish the sauce", ja: "ソースを仕上げる" }
    text: { en: "Remove the garlic, mash the sauce smooth and turn off the heat.", ja: "にんにくを除き、なめらかにつぶして火を止める。" }
    cue: { en: "A spatula leaves a track on the bottom.", ja: "へらを引くと鍋底に跡が残る。" }
    durationMin: 1
    equipment: burner
    vessel: saucepan
    after: [{ step: sauce, maxWaitMin: 8 }]
  - key: fry
    label: { en: "Fry the aubergine", ja: "なすを揚げる" }
    text: { en: "Rinse the slices and press them dry. Heat the {frying-oil} to 175 °C and fry a few at a time, 90 seconds a side. Drain on paper, and turn off the heat.", ja: "なすをさっと洗い、押さえて水けをふく。{frying-oil}を175℃に熱し、数枚ずつ片面90秒揚げる。ペーパーで油をきり、火を止める。" }
    cue: { en: "Gold in patches, and limp.", ja: "ところどころ色づき、しなやかになる。" }
    rescue: { en: "If they come out greasy, the oil was cool. Press them in paper, and fry fewer at once.", ja: "油っぽいのは温度が低いせいです。ペーパーで押さえ、一度に入れる枚数を減らします。" }
    durationMin: 25
    growth: { by: proportion }
    equipment: burner
    vessel: fryer
    after: [{ step: drain, maxWaitMin: 120 }]
  - key: layer
    label: { en: "Build the layers", ja: "重ねる" }
    text: { en: "Smear the {@dish} with sauce. Make four layers of aubergine, a little sauce, {fior-di-latte:name}, {basil} and {parmigiano:name}. The top has only sauce and grated cheese.", ja: "{@dish}にソースを薄く塗る。なす、少量のソース、{fior-di-latte:name}、{basil}、{parmigiano:name}の順に4段重ねる。いちばん上はソースとおろしたチーズだけにする。" }
    durationMin: 10
    growth: { by: proportion }
    after: [{ step: fry, maxWaitMin: 120 }, { step: thick, maxWaitMin: 1440, keep: fridge }]
  - key: preheat
    label: { en: "Heat the oven to 180 °C", ja: "180℃に予熱する" }
    text: { en: "Heat the oven to 180 °C.", ja: "オーブンを180℃に予熱する。" }
    durationMin: 15
    handsMin: 1
    equipment: oven
    vessel: bake
    ovenC: 180
    after: []
  - key: bake
    label: { en: "Bake", ja: "オーブンで焼く" }
    text: { en: "Bake uncovered for 40 minutes.", ja: "覆いをせずに40分焼く。" }
    durationMin: 40
    handsMin: 1
    timerMinutes: 40
    equipment: oven
    vessel: bake
    ovenC: 180
    after: [{ step: preheat, maxWaitMin: 20 }, { step: layer, maxWaitMin: 1200, keep: fridge }]
  - key: out
    label: { en: "Take it out", ja: "取り出す" }
    text: { en: "Take it out and turn off the oven.", ja: "取り出してオーブンを切る。" }
    cue: { en: "Dark at the edges and bubbling in the middle. From the fridge it may need 5 minutes more.", ja: "縁が濃く色づき、中央までふつふつしている。冷蔵していたら5分ほど長く焼く。" }
    durationMin: 1
    equipment: oven
    vessel: bake
    ovenC: 180
    after: [{ step: bake, maxWaitMin: 5 }]
  - key: rest
    label: { en: "Let it settle", ja: "落ち着かせる" }
    text: { en: "Leave it uncovered for at least 40 minutes, for the layers to take back their juices.", ja: "覆いをせずに40分以上おき、汁けを層に戻す。" }
    durationMin: 40
    handsMin: 0
    after: [{ step: out, maxWaitMin: 0 }]
  - key: serve
    label: { en: "Cut and serve", ja: "切り分ける" }
    text: { en: "Cut into squares and serve just warm.", ja: "四角く切り、ほんのり温かいうちに出す。" }
    durationMin: 2
    after: [{ step: rest, maxWaitMin: 80 }]
substitutes:
  - originalId: fior-di-latte
    substituteIngredientId: mozzarella-japanese
    fidelity: 0.8
    flavourNote: { en: "Milder, with less lactic tang.", ja: "乳酸の風味が穏やかです。" }
    textureNote: { en: "It melts well but sheds more water.", ja: "よく溶けますが、水が多めに出ます。" }
    processNote: { en: "Change the paper once while it drains.", ja: "水きりの途中でペーパーを一度替えます。" }
  - originalId: aubergine
    substituteIngredientId: japanese-aubergine
    fidelity: 0.85
    flavourNote: { en: "Sweeter, with no bitterness.", ja: "苦みがなく、甘めです。" }
    textureNote: { en: "More skin, and softer flesh, so the layers are thinner.", ja: "皮が多く果肉がやわらかいので、層は薄くなります。" }
    processNote: { en: "Slice it 1 cm thick, and overlap the slices.", ja: "1cm厚さに切り、少しずつ重ねて並べます。" }

id: vitello-tonnato
title: { en: "Vitello Tonnato", ja: "ヴィテッロ・トンナート（仔牛のツナソース）" }
shortTitle: { en: "Vitello Tonnato", ja: "仔牛のツナソース" }
tagline: { en: "Cold poached veal under a sauce of tuna, anchovy and capers", ja: "しっとりゆでた仔牛の薄切りに、ツナとケッパーのソース" }
aliases: ["vitel tonné", "veal with tuna sauce", "ビテッロトンナート", "こうし"]
course: starter
region: Piemonte
baseServings: 4
difficulty: 2
keepsMin: 30
intro:
  en: "Landlocked Piedmont traded for its anchovies and tuna, and put them on its own veal. The old sauce has no mayonnaise: boiled yolks and the poaching broth make it creamy."
  ja: "海のないピエモンテは、交易で得たアンチョビやツナを、土地の仔牛に合わせました。昔ながらのソースにマヨネーズは入りません。なめらかさは、ゆで卵の黄身と肉のゆで汁で出します。"
tradition: { en: "The 'old manner', with boiled egg. Freshly made mayonnaise is the accepted modern variant.", ja: "ゆで卵を使う「昔風」です。手作りのマヨネーズを使う現代風も広く作られています。" }
portion: { en: "Five or six thin slices each.", ja: "1人あたり薄切り5〜6枚です。" }
storage: { en: "Meat and sauce keep apart for a day in the fridge. Thaw frozen veal there a day before you begin.", ja: "肉とソースは別々に冷蔵で1日。冷凍の肉は、作り始める前日から冷蔵庫で解凍します。" }
safety: { en: "The core must hold 70 °C for 3 minutes. It may still look pink, so go by the thermometer.", ja: "中心温度70℃で3分を保ちます。色ではなく温度計で判断してください。" }
tools:
  - name: { en: "pot that holds the meat snugly", ja: "肉がちょうど収まる鍋" }
  - name: { en: "probe thermometer and blender", ja: "中心温度計とブレンダー" }
ingredients:
  - { ingredientId: veal-round, quantity: 400, unit: g, weight: 40, defining: true, note: { en: "in pieces about 6 cm thick", ja: "太さ6cmほどのかたまり" } }
  - { ingredientId: water, quantity: 1000, unit: ml, weight: 0 }
  - { ingredientId: white-wine, quantity: 100, unit: ml, weight: 2 }
  - { ingredientId: celery, quantity: 50, unit: g, weight: 1 }
  - { ingredientId: salt, quantity: 10, unit: g, weight: 0 }
  - { ingredientId: egg, group: { en: "Sauce", ja: "ソース" }, quantity: 2, unit: piece, weight: 8 }
  - { ingredientId: tinned-tuna, quantity: 120, unit: g, weight: 24, defining: true, note: { en: "drained weight", ja: "油をきった重さ" } }
  - { ingredientId: anchovy, quantity: 12, unit: g, weight: 11 }
  - { ingredientId: pickled-capers, quantity: 20, unit: g, weight: 10 }
  - { ingredientId: olive-oil, quantity: 40, unit: ml, weight: 4 }
steps:
  - key: broth
    label: { en: "Boil the broth and the eggs", ja: "ゆで汁を沸かし卵をゆでる" }
    text: { en: "Put the washed {egg} in the pot with the {water}, {white-wine}, {celery} and {salt}. Bring to the boil over a medium flame, and simmer for 10 minutes.", ja: "洗った{egg}を、{water}、{white-wine}、{celery}、{salt}と鍋に入れる。中火で沸かし、10分ゆでる。" }
    durationMin: 20
    handsMin: 3
    growth: { by: batch, servingsPerBatch: 8, part: wait }
    equipment: burner
    vessel: pot
    after: []
  - key: poach
    label: { en: "Poach the meat", ja: "肉を静かにゆでる" }
    text: { en: "Move the eggs to cold water. Lower in the {veal-round} and poach it uncovered over the lowest flame, at about 80 °C, for 35 minutes. Wash your hands.", ja: "卵を冷水に取る。{veal-round}を沈め、ふたをせずごく弱火で、80℃ほどを保って35分ゆでる。手を洗う。" }
    why: { en: "So lean a cut turns to string if the water boils.", ja: "脂のない部位なので、沸騰させるとぱさぱさになります。" }
    cue: { en: "The surface trembles but never bubbles.", ja: "湯面がゆらぐだけで、泡は立たない。" }
    durationMin: 37
    handsMin: 2
    timerMinutes: 35
    equipment: burner
    vessel: pot
    after: [{ step: broth, maxWaitMin: 3 }]
  - key: probe
    label: { en: "Check the core temperature", ja: "中心温度を確かめる" }
    text: { en: "Once the core has held 70 °C for 3 minutes, turn off the heat.", ja: "中心が70℃に達してから3分保ち、火を止める。" }
    durationMin: 4
    equipment: burner
    vessel: pot
    after: [{ step: poach, maxWaitMin: 4 }]
  - key: chill
    label: { en: "Chill it in its broth", ja: "ゆで汁ごと冷やす" }
    text: { en: "Cool the pot in iced water, then refrigerate the meat in its broth, and the eggs beside it.", ja: "鍋ごと氷水で冷まし、肉をゆで汁につけたまま冷蔵する。卵も冷蔵する。" }
    durationMin: 150
    handsMin: 3
    after: [{ step: probe, maxWaitMin: 10 }]
  - key: sauce
    label: { en: "Blend the sauce", ja: "ソースを作る" }
    text: { en: "Blend the yolks with the {tinned-tuna}, {anchovy}, {pickled-capers:1/2} and {olive-oil}, adding about {60 ml} of broth a little at a time. Slice the meat 2 mm thick, across the grain, and cover both.", ja: "ゆで卵の黄身、{tinned-tuna}、{anchovy}、{pickled-capers:1/2}、{olive-oil}をブレンダーにかけ、ゆで汁{60 ml}ほどを少しずつ加える。肉は繊維を断つように2mm厚さに切り、どちらもラップをかける。" }
    cue: { en: "It drops slowly from a spoon.", ja: "ソースがスプーンからゆっくり落ちる。" }
    rescue: { en: "If it is runny, blend in some of the egg white.", ja: "ゆるければ、白身を少し加えて回します。" }
    durationMin: 14
    growth: { by: batch, servingsPerBatch: 6 }
    after: [{ step: chill, maxWaitMin: 1200, keep: fridge }]
  - key: serve
    label: { en: "Sauce and serve", ja: "ソースをかけて出す" }
    text: { en: "Lay out the slices, spoon the sauce over, and scatter with the remaining {pickled-capers:1/2}.", ja: "肉を皿に広げてソースをかけ、残りの{pickled-capers:1/2}を散らす。" }
    durationMin: 3
    after: [{ step: sauce, maxWaitMin: 240, keep: fridge }]
substitutes:
  - originalId: veal-round
    substituteIngredientId: pork-fillet
    fidelity: 0.6
    flavourNote: { en: "Nearly as mild; under the sauce the difference is small.", ja: "くせのなさは仔牛に近く、ソースをかければ差はわずかです。" }
    textureNote: { en: "Tender, but the slices are small.", ja: "やわらかいものの、一枚が小さくなります。" }
    processNote: { en: "It is thinner and cooks in about 20 minutes. Slice it on a slant.", ja: "細いので20分ほどで火が通ります。斜めに切ります。" }
    steps:
      - step: poach
        durationMin: 22
        timerMinutes: 20
        text: { en: "Move the eggs to cold water. Lower in the {veal-round} and poach it at about 80 °C, never boiling, for 20 minutes. Wash your hands.", ja: "卵を冷水に取る。{veal-round}を沈め、沸騰させずに80℃ほどで20分ゆでる。手を洗う。" }
  - originalId: veal-round
    substituteIngredientId: pork-loin
    fidelity: 0.5
    availabilityJp: { en: "Larger supermarkets sell loin by the block.", ja: "大きめのスーパーにブロックがあります。" }
    flavourNote: { en: "Plainly pork, as in the thrifty maiale tonnato.", ja: "豚の風味がはっきり出て、家庭版の「マイアーレ・トンナート」になります。" }
    textureNote: { en: "Broad slices, a little drier.", ja: "大きく切れますが、ややぱさつきます。" }
    processNote: { en: "Trim off all the fat, which is waxy when cold.", ja: "冷えると口に残るので、脂身はすべて除きます。" }

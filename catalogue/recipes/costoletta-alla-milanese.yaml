id: costoletta-alla-milanese
title: { en: "Costoletta alla Milanese", ja: "ミラノ風カツレツ" }
shortTitle: { en: "Costoletta", ja: "ミラノ風カツレツ" }
tagline: { en: "A thick veal chop on the bone, crumbed and fried in butter", ja: "骨付きの厚い仔牛を、細かなパン粉とバターで焼く" }
aliases: ["cotoletta", "veal cutlet", "コトレッタ", "コストレッタ", "みらのふう"]
course: main
region: Lombardia
baseServings: 4
difficulty: 2
keepsMin: 5
intro:
  en: "The true Milanese chop is as thick as its bone. It takes no flour, only egg and fine crumbs, and it is not deep-fried but cooked slowly in foaming butter, so that the crust tastes of biscuit and the veal stays juicy."
  ja: "本来のミラノ風は、骨と同じ厚さのまま焼きます。小麦粉はつけず、卵と細かなパン粉だけ。油で揚げるのではなく、泡立つバターでじっくり焼くので、衣はビスケットのように香ばしく、肉はしっとり仕上がります。"
tradition: { en: "After the version that the city of Milan recognised in 2008. The thin, beaten 'elephant's ear' is a later trattoria style.", ja: "ミラノ市が2008年に認定したレシピにならいました。薄くたたいた「象の耳」は、のちに広まった食堂風です。" }
portion: { en: "One 220 g chop each.", ja: "1人1本（220g）です。" }
storage: { en: "Crumbed chops wait an hour in the fridge. Once fried, the crust softens within minutes.", ja: "衣をつけたら冷蔵で1時間まで。焼いたあとは、数分で衣がしんなりします。" }
safety: { en: "Cook to a core of 70 °C for 3 minutes, or 75 °C for 1 minute. Thaw frozen chops in the fridge a day ahead.", ja: "中心温度70℃で3分、または75℃で1分加熱します。冷凍の肉は前日から冷蔵庫で解凍します。" }
tools:
  - name: { en: "30 cm heavy frying pan, which takes four chops", ja: "30cmの厚手のフライパン（1回に4本）" }
  - name: { en: "wire rack and probe thermometer", ja: "網つきバットと中心温度計" }
ingredients:
  - { ingredientId: veal-chop, quantity: 880, unit: g, weight: 50, defining: true, note: { en: "2.5 cm thick, thawed", ja: "厚さ2.5cm、解凍したもの" } }
  - { ingredientId: egg, quantity: 2, unit: piece, weight: 5 }
  - { ingredientId: dry-breadcrumbs, quantity: 120, unit: g, weight: 17 }
  - { ingredientId: butter, quantity: 100, unit: g, weight: 26, defining: true }
  - { ingredientId: salt, quantity: 4, unit: g, weight: 0 }
  - { ingredientId: lemon, quantity: 1, unit: piece, weight: 2 }
steps:
  - key: crumbs
    label: { en: "Set out the egg and crumbs", ja: "卵とパン粉を用意する" }
    text: { en: "Cut the {lemon} into wedges. Beat the {egg} in a tray, without salt, and spread the {dry-breadcrumbs} in another.", ja: "{lemon}はくし形に切る。{egg}は塩を入れずにバットで溶き、別のバットに{dry-breadcrumbs}を広げる。" }
    durationMin: 4
    after: []
  - key: coat
    label: { en: "Trim and crumb the chops", ja: "肉を整えて衣をつける" }
    text: { en: "Snip the outer membrane of the {veal-chop} and press the meat level with your palm. Dip it in the egg, press on the crumbs firmly, and chill it on a rack. Wash the trays and your hands.", ja: "{veal-chop}は外側の筋を切り、手のひらで厚さをならす。卵にくぐらせてパン粉をしっかり押しつけ、網にのせて冷蔵する。バットと手を洗う。" }
    why: { en: "Salt goes on only after frying. Before, it draws out water that lifts the crust.", ja: "塩は焼いたあとに。先にふると水が出て、衣がはがれます。" }
    durationMin: 10
    growth: { by: proportion }
    perishable: true
    after: [{ step: crumbs, maxWaitMin: 20 }]
  - key: first
    label: { en: "Fry the first side", ja: "片面を焼く" }
    text: { en: "Melt the {butter} over a medium-low flame, dividing it if you fry in batches. When it foams, lay in the chops and leave them for 7 minutes.", ja: "弱めの中火で{butter}を溶かす（数回に分けて焼くなら等分する）。泡立ったら肉を並べ、動かさずに7分焼く。" }
    cue: { en: "The butter keeps a pale, fine foam.", ja: "バターが淡い色の細かな泡を保っている。" }
    rescue: { en: "If the foam dies and darkens, add a knob of cold butter and lower the flame.", ja: "泡が消えて色が濃くなったら、冷たいバターをひとかけ足して火を弱めます。" }
    durationMin: 9
    handsMin: 2
    timerMinutes: 7
    growth: { by: batch, servingsPerBatch: 4 }
    equipment: burner
    vessel: pan
    after: [{ step: coat, maxWaitMin: 60, keep: fridge }]
  - key: second
    label: { en: "Turn and baste", ja: "返してバターをかける" }
    text: { en: "Turn once, and fry for 7 minutes more, spooning butter over the bone. Lift on to a clean rack. Fry any further chops in the same way, in a wiped pan.", ja: "一度だけ返し、骨のきわにバターをかけながら7分焼いて、清潔な網に上げる。残りがあれば、フライパンをふいて同じように焼く。" }
    cue: { en: "An even gold, with the core at 70 °C for the last 3 minutes.", ja: "むらのない黄金色で、最後の3分は中心が70℃以上。" }
    durationMin: 8
    growth: { by: batch, servingsPerBatch: 4 }
    equipment: burner
    vessel: pan
    after: [{ step: first, maxWaitMin: 1 }]
  - key: serve
    label: { en: "Salt and serve", ja: "塩をふって出す" }
    text: { en: "Sprinkle with the {salt} and serve on warm plates with the lemon.", ja: "{salt}をふり、レモンを添えて温めた皿で出す。" }
    durationMin: 1
    after: [{ step: second, maxWaitMin: 4 }]
substitutes:
  - originalId: veal-chop
    substituteIngredientId: pork-loin
    fidelity: 0.45
    quantityFactor: 0.7
    note: { en: "2 cm steaks, as for tonkatsu", ja: "とんかつ用、厚さ2cm" }
    availabilityJp: { en: "In every supermarket, cut for tonkatsu.", ja: "とんかつ用として、どのスーパーにもあります。" }
    flavourNote: { en: "Pork fat covers the milky taste that the butter should frame.", ja: "豚の脂が勝ち、仔牛とバターの乳の香りは出ません。" }
    textureNote: { en: "Firmer, and with no bone to keep it moist.", ja: "身がしまり、骨がないぶん乾きやすくなります。" }
    processNote: { en: "Trim the fat to 5 mm, and cook it right through, to 75 °C.", ja: "脂身は5mmまで落とし、中心75℃までしっかり火を通します。" }
    steps:
      - step: second
        durationMin: 6
        text: { en: "Turn once and baste for 5 minutes, until the core has held 75 °C for a minute. Lift on to a clean rack. Fry any further steaks in the same way, in a wiped pan.", ja: "一度だけ返し、バターをかけながら5分、中心が75℃を1分保つまで焼いて、清潔な網に上げる。残りがあれば、フライパンをふいて同じように焼く。" }
  - originalId: dry-breadcrumbs
    substituteIngredientId: panko
    fidelity: 0.65
    flavourNote: { en: "Slightly sweet, and it browns sooner.", ja: "ほのかに甘く、色づきが早めです。" }
    textureNote: { en: "Unless ground, it makes a shaggy crust that soaks up the butter.", ja: "粗いままだと衣が立ち、バターを吸いすぎます。" }
    processNote: { en: "Grind dry panko to the fineness of sand.", ja: "乾燥パン粉を、砂くらいの細かさにひきます。" }
    steps:
      - step: crumbs
        durationMin: 7
        text: { en: "Grind the {dry-breadcrumbs} fine in a processor, or rub it through a sieve, into a tray. Beat the {egg} in another, without salt. Cut the {lemon} into wedges.", ja: "{dry-breadcrumbs}はミキサーかざるで細かくしてバットに広げる。{egg}は塩を入れずに別のバットで溶く。{lemon}はくし形に切る。" }

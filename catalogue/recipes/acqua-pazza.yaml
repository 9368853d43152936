id: acqua-pazza
title: { en: "Pesce all'Acqua Pazza", ja: "アクアパッツァ" }
shortTitle: { en: "Acqua Pazza", ja: "アクアパッツァ" }
tagline: { en: "A whole fish poached in water, oil and small tomatoes", ja: "一尾の魚を、水とオイルと小さなトマトだけで煮る" }
aliases: ["crazy water", "poached sea bream", "アクアパッツア", "まだい"]
course: main
region: Campania
baseServings: 4
difficulty: 2
keepsMin: 10
intro:
  en: "A fishermen's dish from the Bay of Naples and its islands. It needs no stock and no shellfish: the head and bones make the broth while the fish cooks, and a lively boil binds it with the oil."
  ja: "ナポリ湾と周辺の島の漁師料理です。ブイヨンも貝も要りません。煮ている間に頭と骨からだしが出て、勢いよく沸く煮汁がオイルと溶け合い、そのままソースになります。"
tradition: { en: "The plain Neapolitan form. A splash of white wine or a little chilli is common; clams are a restaurant addition.", ja: "ナポリの素朴な形です。白ワインや唐辛子を少し加える家もあります。あさりはレストラン風のアレンジです。" }
portion: { en: "Two 450 g fish serve four, at about 110 g of flesh each.", ja: "450gの魚2尾で4人分。1人あたり正味110gほどです。" }
storage: { en: "Eat it at once. Strained and chilled, the leftover broth dresses spaghetti the next day.", ja: "できたてを。残った煮汁はこして冷蔵すれば、翌日のスパゲッティのソースになります。" }
safety: { en: "Sea bream has hard, sharp bones; check each portion, above all for children.", ja: "鯛の骨はかたく鋭いので、取り分けるときによく確かめてください。" }
tools:
  - name: { en: "30 cm deep frying pan with a lid", ja: "ふたつきの30cmの深型フライパン" }
ingredients:
  - { ingredientId: sea-bream, quantity: 900, unit: g, weight: 45, defining: true, note: { en: "fish of about 450 g, scaled and gutted", ja: "1尾450gほど、うろこと内臓を除いたもの" } }
  - { ingredientId: salt, quantity: 8, unit: g, weight: 0 }
  - { ingredientId: cherry-tomato, quantity: 250, unit: g, weight: 22, defining: true }
  - { ingredientId: garlic, quantity: 2, unit: piece, weight: 8 }
  - { ingredientId: parsley, quantity: 8, unit: g, weight: 5 }
  - { ingredientId: olive-oil, quantity: 60, unit: ml, weight: 20 }
  - { ingredientId: water, quantity: 350, unit: ml, weight: 0 }
steps:
  - key: prep
    label: { en: "Cut the tomatoes and herbs", ja: "トマトと香草を切る" }
    text: { en: "Halve the {cherry-tomato} and crush the {garlic}. Chop the leaves of the {parsley} and keep the stalks.", ja: "{cherry-tomato}は半分に切り、{garlic}はつぶす。{parsley}は葉を刻み、茎は取っておく。" }
    durationMin: 5
    growth: { by: proportion }
    after: []
  - key: clean
    label: { en: "Clean and salt the fish", ja: "魚を洗って塩をする" }
    text: { en: "Rinse the {sea-bream}, scrubbing the blood from along the spine. Dry it, slash each side twice, rub with the {salt} inside and out, and refrigerate. Wash the board, knife and hands.", ja: "{sea-bream}は背骨沿いの血合いをこすり洗いし、水けをふく。両面に2本ずつ切り込みを入れ、腹の中まで{salt}をすり込んで冷蔵する。まな板、包丁、手を洗う。" }
    why: { en: "The fish is the only stock, so any blood left in it clouds and taints the sauce.", ja: "だしは魚だけなので、血が残ると煮汁が濁り、生ぐさくなります。" }
    durationMin: 25
    handsMin: 8
    growth: { by: proportion, part: hands }
    perishable: true
    after: []
  - key: start
    label: { en: "Start the broth, add the fish", ja: "煮汁を作り魚を入れる" }
    text: { en: "Warm the {garlic:name} in the {olive-oil} over a low flame until pale gold. Add the tomatoes and parsley stalks, then the {water}, and bring to a boil. Dry the {sea-bream:name} and lay it in.", ja: "フライパンに{olive-oil}と{garlic:name}を入れ、弱火で薄く色づける。トマト、パセリの茎、{water}の順に加えて沸かし、水けをふいた{sea-bream:name}を入れる。" }
    durationMin: 5
    equipment: burner
    vessel: pan
    after: [{ step: prep, maxWaitMin: 120 }, { step: clean, maxWaitMin: 180, keep: fridge }]
  - key: poach
    label: { en: "Poach the fish", ja: "ふたをして煮る" }
    text: { en: "Baste once, cover, and keep it bubbling over a medium flame for 13 minutes. Do not turn it.", ja: "煮汁をひとかけしてふたをし、中火で沸いた状態を保って13分煮る。裏返さない。" }
    durationMin: 14
    handsMin: 1
    timerMinutes: 13
    growth: { by: batch, servingsPerBatch: 4 }
    equipment: burner
    vessel: pan
    after: [{ step: start, maxWaitMin: 1 }]
  - key: bind
    label: { en: "Lift out, bind the broth", ja: "魚を上げ、煮汁を詰める" }
    text: { en: "Lift the fish on to a warm dish. Discard the garlic and stalks, boil the broth hard for 2 minutes, shaking the pan, taste, and turn off the heat.", ja: "魚を温めた大皿に移す。にんにくと茎を除き、強火で揺すりながら2分煮詰め、味をみて火を止める。" }
    cue: { en: "The flesh is white at the bone (60 °C for a minute), and the broth is a cloudy orange.", ja: "骨のきわまで身が白く（60℃で1分）、煮汁は濁ったオレンジ色になる。" }
    rescue: { en: "If the oil separates, too much water has gone. Add two spoonfuls and boil again.", ja: "油が分離するのは煮詰めすぎです。水を大さじ2ほど足して沸かし直します。" }
    durationMin: 3
    equipment: burner
    vessel: pan
    after: [{ step: poach, maxWaitMin: 3 }]
  - key: serve
    label: { en: "Pour over and serve", ja: "煮汁をかけて出す" }
    text: { en: "Pour the broth over, scatter with the {parsley:name}, and divide the fish at the table.", ja: "煮汁をかけて{parsley:name}を散らし、食卓で取り分ける。" }
    durationMin: 1
    after: [{ step: bind, maxWaitMin: 6 }]
substitutes:
  - originalId: sea-bream
    substituteIngredientId: sea-bream-fillet
    fidelity: 0.6
    quantityFactor: 0.55
    flavourNote: { en: "Without the head and frame the broth is much thinner.", ja: "頭と中骨がないので、煮汁のうまみはかなり軽くなります。" }
    textureNote: { en: "Easier to eat, quicker to dry out, and the sauce has less body.", ja: "食べやすい反面ぱさつきやすく、ソースのとろみも弱めです。" }
    processNote: { en: "Use half the salt, and poach for 6 minutes.", ja: "塩は半量にし、煮る時間は6分にします。" }
    steps:
      - step: clean
        durationMin: 12
        handsMin: 2
        text: { en: "Sprinkle the {sea-bream} with {salt:1/2} and refrigerate. Wash your hands.", ja: "{sea-bream}に{salt:1/2}をふって冷蔵する。手を洗う。" }
      - step: poach
        durationMin: 7
        timerMinutes: 6
        text: { en: "Baste once, cover, and keep it bubbling over a medium flame for 6 minutes.", ja: "煮汁をひとかけしてふたをし、中火で沸いた状態を保って6分煮る。" }

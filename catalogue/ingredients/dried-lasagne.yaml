id: dried-lasagne
name: { en: "dried lasagne sheets", ja: "乾燥ラザニア" }
aliases: ["かんそうらざにあ", "ラザニアシート", "lasagna noodles"]
category: dry_goods
allergens: [wheat, egg]
where:
  en: "The pasta shelf of larger supermarkets. Green egg sheets turn up in import shops; some plain ones have no egg."
  ja: "大きめのスーパーのパスタ売り場に。卵入りの緑のシートは輸入食品店で探します。卵を使わない製品もあります。"
asOf: "2027-01"

import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('billing', {
  en: {
    plans: 'Plans',
    free: 'Recipes, substitutes and lists are unlimited. The free plan includes {{count}} timelines a month, renewed on the 1st, Japan time.',
    noStore: 'Pro and packs cannot be bought in this version.',
  },
  ja: {
    plans: 'プラン',
    free: 'レシピ、代用、買い物リストは使い放題です。無料プランでは段取りを月{{count}}回作れ、回数は毎月1日（日本時間）に戻ります。',
    noStore: 'このバージョンでは、プロプランと回数券は購入できません。',
  },
});

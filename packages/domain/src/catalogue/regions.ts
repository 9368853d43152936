import type { Lang } from '../text/index.ts';

/** Italy's twenty regions, by the Italian names that recipes carry. */
export const REGIONS: ReadonlyMap<string, { ja: string; aliases: string[] }> = new Map([
  ['Abruzzo', { ja: 'アブルッツォ', aliases: [] }],
  ['Basilicata', { ja: 'バジリカータ', aliases: ['Lucania'] }],
  ['Calabria', { ja: 'カラブリア', aliases: [] }],
  ['Campania', { ja: 'カンパーニア', aliases: ['カンパニア'] }],
  ['Emilia-Romagna', { ja: 'エミリア＝ロマーニャ', aliases: [] }],
  ['Friuli-Venezia Giulia', { ja: 'フリウリ＝ヴェネツィア・ジュリア', aliases: [] }],
  ['Lazio', { ja: 'ラツィオ', aliases: ['Latium'] }],
  ['Liguria', { ja: 'リグーリア', aliases: [] }],
  ['Lombardia', { ja: 'ロンバルディア', aliases: ['Lombardy'] }],
  ['Marche', { ja: 'マルケ', aliases: [] }],
  ['Molise', { ja: 'モリーゼ', aliases: [] }],
  ['Piemonte', { ja: 'ピエモンテ', aliases: ['Piedmont'] }],
  ['Puglia', { ja: 'プーリア', aliases: ['Apulia'] }],
  ['Sardegna', { ja: 'サルデーニャ', aliases: ['Sardinia'] }],
  ['Sicilia', { ja: 'シチリア', aliases: ['Sicily'] }],
  ['Toscana', { ja: 'トスカーナ', aliases: ['Tuscany'] }],
  ['Trentino-Alto Adige', { ja: 'トレンティーノ＝アルト・アディジェ', aliases: ['South Tyrol', '南チロル'] }],
  ['Umbria', { ja: 'ウンブリア', aliases: [] }],
  ["Valle d'Aosta", { ja: 'ヴァッレ・ダオスタ', aliases: ['Aosta Valley'] }],
  ['Veneto', { ja: 'ヴェネト', aliases: ['ベネト'] }],
]);

/** A region outside the twenty keeps the name that its editor gave it. */
export function regionName(region: string, lang: Lang): string {
  return (lang === 'ja' && REGIONS.get(region)?.ja) || region;
}

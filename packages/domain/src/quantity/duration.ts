import type { Lang } from '../text/index.ts';

const NAMES = { en: [' days', ' h', ' min'], ja: ['日', '時間', '分'] } as const;

/** 35 min, 1 h 30 min, 2 days 4 h; 35分, 1時間30分, 2日4時間. From two days on, minutes round up to the hour. */
export function formatDuration(minutes: number, lang: Lang): string {
  const hours = Math.ceil(minutes / 60);
  const counts =
    hours >= 48 ? [Math.floor(hours / 24), hours % 24, 0] : [0, Math.floor(minutes / 60), minutes % 60];
  const parts = NAMES[lang].flatMap((name, place) => (counts[place] ? [`${counts[place]}${name}`] : []));
  return parts.join(lang === 'en' ? ' ' : '') || `0${NAMES[lang][2]}`;
}

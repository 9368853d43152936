import { formatDuration } from '@tavola/domain/quantity';
import type { Lang } from '@tavola/domain/text';

/** A step, by its dish and its label. */
export interface Named {
  dish: string;
  label: string;
}

export interface TipTexts {
  first(step: Named, leadMin: number): string;
  parallel(waiting: Named, meanwhile: Named): string;
  tightest(from: Named, to: Named, lengthMin: number): string;
  rest(after: Named, lengthMin: number): string;
  stands(dish: string, excessMin: number, together: boolean): string;
  late(lateMin: number): string;
  gap(dish: string, gapMin: number): string;
  estimated(dish: string): string;
}

const en = ({ dish, label }: Named): string => `“${label}” (${dish})`;
const ja = ({ dish, label }: Named): string => `${dish}の「${label}」`;

export const TIP_TEXTS: Record<Lang, TipTexts> = {
  en: {
    first: (step, leadMin) => `Start with ${en(step)}, ${formatDuration(leadMin, 'en')} before you sit down.`,
    parallel: (waiting, meanwhile) =>
      `${en(waiting)} looks after itself, so use the time for ${en(meanwhile)}.`,
    tightest: (from, to, lengthMin) =>
      `The tightest stretch is the ${formatDuration(lengthMin, 'en')} from ${en(from)} to ${en(to)}. Read those steps first, and have plates and tools ready.`,
    rest: (after, lengthMin) =>
      `After ${en(after)} your hands are free for ${formatDuration(lengthMin, 'en')}: time to catch up, wash up or lay the table.`,
    stands: (dish, excessMin, together) =>
      `${dish} will stand ${formatDuration(excessMin, 'en')} longer than is ideal.${together ? ' Serving course by course would bring it to the table at its best.' : ''}`,
    late: (lateMin) =>
      `The dishes cannot all be finished at once, so the last is ready ${formatDuration(lateMin, 'en')} after the time you set.`,
    gap: (dish, gapMin) =>
      `${dish} needs a longer pause: it is served ${formatDuration(gapMin, 'en')} after the course before.`,
    estimated: (dish) => `The step times for ${dish} are estimates, so go by how the food looks.`,
  },
  ja: {
    first: (step, leadMin) => `最初は${ja(step)}から。食事の${formatDuration(leadMin, 'ja')}前に始めます。`,
    parallel: (waiting, meanwhile) => `${ja(waiting)}の間は手が空くので、${ja(meanwhile)}を進めます。`,
    tightest: (from, to, lengthMin) =>
      `いちばん忙しいのは、${ja(from)}から${ja(to)}までの${formatDuration(lengthMin, 'ja')}です。先に手順を読み、器と道具を出しておきましょう。`,
    rest: (after, lengthMin) =>
      `${ja(after)}のあと、${formatDuration(lengthMin, 'ja')}手が空きます。遅れの取り戻しや洗い物、食卓の準備に使えます。`,
    stands: (dish, excessMin, together) =>
      `${dish}は食べごろを${formatDuration(excessMin, 'ja')}ほど過ぎます。${together ? '一皿ずつ出せば、できたてを味わえます。' : ''}`,
    late: (lateMin) =>
      `仕上げが重なるため、全品がそろうのは指定の時刻の${formatDuration(lateMin, 'ja')}後です。`,
    gap: (dish, gapMin) =>
      `${dish}は仕上げに時間がかかるため、前の皿の${formatDuration(gapMin, 'ja')}後に出します。`,
    estimated: (dish) => `${dish}の工程時間は推定です。様子を見ながら進めてください。`,
  },
};

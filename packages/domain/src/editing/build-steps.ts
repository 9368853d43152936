import type { Step, Wait } from '../catalogue/index.ts';
import type { Localized } from '../text/index.ts';
import { bilingual, type StepRecord, type StepReference } from './records.ts';
import type { Report } from './report.ts';

const DEFAULT_WAIT_MIN = 60;
const LABEL_LENGTH = 60;

export const indexOf = (record: StepRecord, position: number): number => record.index ?? position + 1;

/** The position of the step with this key or index, or -1. */
export const findStep = (records: StepRecord[], reference: StepReference): number =>
  records.findIndex(
    (record, position) => reference === record.key || reference === indexOf(record, position),
  );

/** The first sentence, cut short if need be, but never inside a placeholder. */
function opening(text: string): string {
  const sentence = [...(text.split(/(?<=[.!?])\s|[。\n]/)[0] ?? text)];
  if (sentence.length <= LABEL_LENGTH) return sentence.join('');
  return `${sentence
    .slice(0, LABEL_LENGTH - 1)
    .join('')
    .replace(/\{[^}]*$/, '')
    .trimEnd()}…`;
}
const labelFrom = ({ en, ja }: Localized): Localized => ({ en: opening(en), ja: opening(ja) });

/** Spells out the defaults of `record`, which stands at `position` among `records`. */
export function buildStep(
  record: StepRecord,
  position: number,
  records: StepRecord[],
  field: string,
  report: Report,
): Step {
  const { key: _key, growth, ...kept } = record;
  const waits = record.after ?? (position > 0 ? [{}] : []);
  const after = waits.flatMap(({ step, maxWaitMin = DEFAULT_WAIT_MIN, keep }): Wait[] => {
    const found = step === undefined ? position - 1 : findStep(records, step);
    const before = records[found];
    if (!before) report(`${field}.after`, `There is no step "${step ?? 'before the first'}"`);
    else if (found >= position)
      report(`${field}.after`, `Step "${step}" does not come before this one, which could form a cycle`);
    return before && found < position ? [{ step: indexOf(before, found), maxWaitMin, keep }] : [];
  });
  const text = bilingual(record.text ?? '');
  const durationMin = record.durationMin ?? 1;
  const equipment = record.equipment ?? 'none';
  return {
    ...kept,
    index: indexOf(record, position),
    text,
    label: bilingual(record.label) ?? labelFrom(text),
    cue: bilingual(record.cue),
    why: bilingual(record.why),
    rescue: bilingual(record.rescue),
    durationMin,
    handsMin: record.handsMin ?? durationMin,
    equipment,
    after,
    growth: growth && { ...growth, part: growth.part ?? 'all' },
  };
}

import type { StepRecord } from './records.ts';

const TENDING_MIN = 2;

/**
 * Fills in steps that have only text, timer and equipment. A timed step lasts as long as its timer, the untimed ones
 * share what is left of the total, and neighbours on the same equipment share a vessel.
 */
export function estimateSteps(records: StepRecord[], totalMinutes: number): StepRecord[] {
  const known = (record: StepRecord): number | undefined => record.durationMin ?? record.timerMinutes;
  let minutesLeft = totalMinutes - records.reduce((sum, record) => sum + (known(record) ?? 0), 0);
  let untimedLeft = records.filter((record) => known(record) === undefined).length;
  let vessel = '';

  return records.map((record, position) => {
    let durationMin = known(record);
    if (durationMin === undefined) {
      durationMin = Math.max(1, Math.ceil(minutesLeft / untimedLeft--));
      minutesLeft -= durationMin;
    }
    const heated = (record.equipment ?? 'none') !== 'none';
    if (records[position - 1]?.equipment !== record.equipment) vessel = `${record.equipment}-${position + 1}`;
    const turnsHeatOff = heated && records[position + 1]?.equipment !== record.equipment;
    const unattended = record.timerMinutes !== undefined && !turnsHeatOff;
    return {
      handsMin: unattended ? Math.min(TENDING_MIN, durationMin) : durationMin,
      vessel: heated ? vessel : undefined,
      ...record,
      durationMin,
    };
  });
}

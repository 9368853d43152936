import { MINUTE_MS, type Task, type Timeline } from '@tavola/domain/coaching';

/** One row of the schedule. `running` names the dishes that have a task under way at its time. */
export type Entry = { key: string; atMs: number; running: string[] } & (
  { kind: 'task'; task: Task } | { kind: 'sitting'; dishes: string[] } | { kind: 'now' }
);

/** Tasks, sittings and the "now" marker, in order. The marker is left out once the meal is an hour past. */
export function entriesOf({ tasks, sittings }: Timeline, nowMs: number): Entry[] {
  const at = (key: string, atMs: number): Pick<Entry, 'key' | 'atMs' | 'running'> => ({
    key,
    atMs,
    running: tasks
      .filter(
        ({ startAt, durationMin }) =>
          Date.parse(startAt) <= atMs && atMs < Date.parse(startAt) + durationMin * MINUTE_MS,
      )
      .map(({ dish }) => dish),
  });
  const entries: Entry[] = [
    ...sittings.map((sitting): Entry => ({
      ...at(sitting.at, Date.parse(sitting.at)),
      kind: 'sitting',
      dishes: sitting.dishes,
    })),
    ...tasks.map((task): Entry => ({ ...at(task.id, Date.parse(task.startAt)), kind: 'task', task })),
  ];
  if (entries.some(({ atMs }) => nowMs < atMs + 60 * MINUTE_MS))
    entries.push({ ...at('now', nowMs), kind: 'now' });
  return entries.sort((a, b) => a.atMs - b.atMs);
}

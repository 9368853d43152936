import { timelineSchema, type Timeline } from '@tavola/domain/coaching';
import { useMemo } from 'react';
import type { Store } from 'tinybase/store';
import { useTable } from 'tinybase/ui-react';
import { z } from 'zod';
import { api } from '../../data/api.ts';
import { unwrap, userQueryKey, queryClient } from '../../data/query.ts';
import { session } from '../../data/session.ts';
import { stores } from '../../data/stores.ts';
import { useUserStore } from '../../data/use-user-store.ts';

// `timelines` holds the server's copies, and `unsent` the ticks that it has not yet acknowledged.
const TIMELINES = { name: 'timelines', version: 1 };
const storeOf = (userId: string): Store => stores.open(TIMELINES, userId);

export function saveTimeline(timeline: Timeline): void {
  const store = storeOf(timeline.uid);
  const tasks = timeline.tasks.map((task) => ({
    ...task,
    done: store.getCell('unsent', `${timeline.id}/${task.id}`, 'done') ?? task.done,
  }));
  store.setCell('timelines', timeline.id, 'json', JSON.stringify({ ...timeline, tasks }));
}

export const forgetTimeline = (userId: string, id: string): void =>
  void storeOf(userId).delRow('timelines', id);

export function useSavedTimelines(): Timeline[] {
  const table = useTable('timelines', useUserStore(TIMELINES));
  return useMemo(() => Object.values(table).map(({ json }) => JSON.parse(String(json)) as Timeline), [table]);
}

async function sendUnsent(): Promise<void> {
  const user = session.get();
  if (!user || user.expired) return;
  const store = storeOf(user.userId);
  for (const [key, { timelineId, taskId, done }] of Object.entries(store.getTable('unsent'))) {
    const path = `/api/timelines/${String(timelineId)}/tasks/${encodeURIComponent(String(taskId))}`;
    const result = await api(path, { method: 'PUT', body: { done }, token: user.token, schema: z.unknown() });
    if (!result.ok && result.code !== 'not_found') return;
    if (store.getCell('unsent', key, 'done') === done) store.delRow('unsent', key);
  }
}

let sending = Promise.resolve();
/** One run at a time, so that a tick and its undoing arrive in order. */
export const sendTicks = (): Promise<void> => (sending = sending.then(sendUnsent));

export function tick(timeline: Timeline, taskId: string, done: boolean): void {
  // An answer that is already on its way does not know of this tick.
  void queryClient.cancelQueries({ queryKey: userQueryKey(timeline.uid, 'timeline', timeline.id) });
  storeOf(timeline.uid).setRow('unsent', `${timeline.id}/${taskId}`, {
    timelineId: timeline.id,
    taskId,
    done,
  });
  saveTimeline(timeline);
  void sendTicks();
}

export async function refreshTimeline(id: string, signal: AbortSignal): Promise<null> {
  await sendTicks();
  const timeline = await unwrap(api(`/api/timelines/${encodeURIComponent(id)}`, { schema: timelineSchema }));
  if (!signal.aborted) saveTimeline(timeline);
  return null;
}

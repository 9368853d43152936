import * as fc from 'fast-check';
import type { Problem } from '../problem.ts';

/** No two starts of a small problem are further apart than this, so brute force up to it misses nothing. */
export const SPREAD = 7;

/** Up to six tasks, with every oddity: zero durations, empty and stretching holds, self lags, large amounts. */
export const smallProblem: fc.Arbitrary<Problem> = fc.integer({ min: 1, max: 6 }).chain((count) => {
  const ids = Array.from({ length: count }, (_, index) => `t${index}`);
  const id = fc.constantFrom(...ids);
  const whole = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
  const lag = fc
    .tuple(id, id, whole(-4, 3), fc.option(whole(0, 5), { nil: undefined, freq: 2 }))
    .map(([from, to, min, room]) => ({ from, to, min, max: room === undefined ? room : min + room }));
  const resource = fc.constantFrom('hands', 'burner');
  const amount = fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 2, 2, 0);
  const ownHold = (task: string) =>
    fc.record({ resource, amount, from: fc.constant(task), to: fc.constant(task) });
  return fc
    .record({
      capacity: fc.record({ hands: fc.constantFrom(1, 1, 2, 2, 2, 0), burner: whole(2, 3) }),
      durations: fc.array(whole(0, 4), { minLength: count, maxLength: count }),
      lags: fc.array(lag, { maxLength: 3 }),
      ownHolds: fc.tuple(...ids.map(ownHold)),
      spanningHolds: fc.array(fc.record({ resource, amount, from: id, to: id }), { maxLength: 4 }),
    })
    .map(({ capacity, durations, lags, ownHolds, spanningHolds }) => ({
      capacity,
      tasks: ids.map((task, index) => ({ id: task, duration: durations[index] })),
      lags: [...lags, ...ids.flatMap((from) => ids.map((to) => ({ from, to, min: -SPREAD })))],
      holds: [...ownHolds, ...spanningHolds],
    }));
});

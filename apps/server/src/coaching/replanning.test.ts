import { coachingRequestSchema, MINUTE_MS } from '@tavola/domain/coaching';
import { planMenu, replan, scheduleOf, validatePlan } from '@tavola/planner';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBundledRecipes } from '../catalogue/bundled-recipes.ts';

const recipes = await readBundledRecipes();
const endOf = ({ startAt, durationMin }) => Date.parse(startAt) + durationMin * MINUTE_MS;

test('from any point and after any delay, the rest is valid, started tasks stay, and every overrun is listed', async () => {
  const menus = fc.uniqueArray(fc.constantFrom(...recipes.keys()), {
    minLength: 3,
    maxLength: 4,
    selector: (position) => recipes[position].course,
  });
  await fc.assert(
    fc.property(
      menus,
      fc.constantFrom('together', 'in_courses'),
      fc.nat(99),
      fc.nat(45),
      (positions, style, percent, lateMin) => {
        const courses = positions.map((position) => ({
          course: recipes[position].course,
          recipeId: recipes[position].id,
        }));
        const request = coachingRequestSchema.parse({
          courses,
          style,
          servings: 4,
          burners: 2,
          oven: true,
          targetTime: '2030-05-08T19:00:00+09:00',
        });
        const planned = planMenu(request, recipes, new Date('2030-05-01'));
        fc.pre(planned.ok);
        const dinner = { ...scheduleOf(planned.menu, planned.plan), request };
        const begun = dinner.tasks.slice(0, 1 + Math.floor((percent * (dinner.tasks.length - 1)) / 100));
        const now = new Date(Date.parse(begun.at(-1).startAt) + lateMin * MINUTE_MS);
        const next = replan(dinner, {
          now,
          started: begun.map((task) => ({
            taskId: task.id,
            startAt: new Date(task.startAt),
            endAt: new Date(endOf(task)),
          })),
        });

        const minute = (ms) => (ms - Date.parse(next.request.targetTime)) / MINUTE_MS;
        const taskOf = (id) => next.tasks.find((task) => task.id === id);
        const started = Object.fromEntries(
          begun.map((task) => [
            task.id,
            { start: minute(Date.parse(task.startAt)), end: minute(endOf(task)) },
          ]),
        );
        for (const { id, startAt, durationMin } of begun)
          expect(taskOf(id)).toMatchObject({ startAt, durationMin });

        const isServed = ({ dishes }) =>
          next.tasks.every(({ id, dish }) => id in started || !dishes.includes(dish));
        const times = (sittings) => sittings.map(({ at }) => minute(Date.parse(at)));
        const served = style === 'in_courses' ? times(next.sittings.filter(isServed)) : [];
        const menu = {
          request: next.request,
          dishes: next.dishes,
          earliestMin: minute(now.getTime()),
          progress: { started, served },
        };
        const starts = Object.fromEntries(
          next.tasks.map(({ id, startAt }) => [id, minute(Date.parse(startAt))]),
        );
        expect(validatePlan(menu, { starts, sittings: times(next.sittings) })).toEqual([]);

        const overrun = next.dishes.flatMap(({ recipeId, steps }) =>
          steps.flatMap(({ index, after }) =>
            after.filter(
              ({ step, maxWaitMin }) =>
                Date.parse(taskOf(`${recipeId}:${index}`).startAt) - endOf(taskOf(`${recipeId}:${step}`)) >
                maxWaitMin * MINUTE_MS,
            ),
          ),
        );
        expect(next.overruns).toHaveLength(overrun.length);
      },
    ),
    { seed: 1, numRuns: 300, endOnFailure: true },
  );
});

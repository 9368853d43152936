import { SPARE_MIN } from './leeway.ts';
import { endOf, handsOf, sittingsOf, startOf, type Job, type Menu, type Plan, type Work } from './menu.ts';
import { breaksOf, excessOf } from './rank.ts';
import { TIP_TEXTS, type Named } from './tip-texts.ts';

const named = ({ dish, label }: Job): Named => ({ dish: dish.shortTitle, label });

const STRETCH_MIN = 30;

/** The unbroken run of hands-on steps, half an hour at most, that has the most hand-overs with no time to spare. */
function tightestRun(work: Work, plan: Plan, handsOn: Job[]): Job[] {
  const runs: Job[][] = [];
  let freeAt = -Infinity;
  for (const job of handsOn) {
    const { start, end } = handsOf(plan, job);
    const before = start - freeAt >= SPARE_MIN ? [] : (runs.at(-1) ?? []);
    runs.push([...before.filter((earlier) => end - startOf(plan, earlier) <= STRETCH_MIN), job]);
    freeAt = Math.max(freeAt, end);
  }
  const pressure = (run: Job[]): number =>
    run.filter((job) => job.serves || work.links.some(({ to, maxWaitMin }) => to === job && maxWaitMin <= 2))
      .length;
  return runs.reduce((best, run) => (pressure(run) >= pressure(best) ? run : best), []);
}

/** What to start first, what runs in parallel, where there is a break, and the tightest moment. */
export function adviceOf(menu: Menu, work: Work, plan: Plan): string[] {
  const texts = TIP_TEXTS[menu.request.lang];
  const jobs = work.jobs.filter(({ fact }) => !fact).sort((a, b) => startOf(plan, a) - startOf(plan, b));
  const handsOn = jobs.filter(({ handsMin }) => handsMin > 0);
  const [first] = jobs;
  const tips: string[] = [];
  if (first && !menu.progress)
    tips.push(texts.first(named(first), (plan.sittings[0] ?? 0) - startOf(plan, first)));

  const heatedFirst = [...jobs].sort(
    (a, b) =>
      Number(b.equipment !== 'none') - Number(a.equipment !== 'none') || b.durationMin - a.durationMin,
  );
  for (const waiting of heatedFirst) {
    const meanwhile = handsOn.find(
      (job) =>
        job.dish !== waiting.dish &&
        startOf(plan, job) >= handsOf(plan, waiting).end &&
        endOf(plan, job) <= endOf(plan, waiting),
    );
    if (!meanwhile) continue;
    tips.push(texts.parallel(named(waiting), named(meanwhile)));
    break;
  }

  const run = tightestRun(work, plan, handsOn);
  const [from, to] = [run[0], run.at(-1)];
  if (!from || !to || from === to) return tips;
  const rest = breaksOf(work, plan, Math.min(startOf(plan, from), plan.sittings[0] ?? 0)).at(-1);
  const beforeRest = handsOn.find((job) => handsOf(plan, job).end === rest?.start);
  if (rest && beforeRest) tips.push(texts.rest(named(beforeRest), rest.end - rest.start));
  return [...tips, texts.tightest(named(from), named(to), handsOf(plan, to).end - startOf(plan, from))];
}

/** What the cook must be told about a plan, whoever writes its tips. */
export function cautionsOf(menu: Menu, work: Work, plan: Plan): string[] {
  const { lang, style, gapMin } = menu.request;
  const texts = TIP_TEXTS[lang];
  const together = style === 'together';
  const lateMin = together && !menu.progress ? (plan.sittings[0] ?? 0) : 0;
  return [
    ...(lateMin > 0 ? [texts.late(lateMin)] : []),
    ...work.jobs
      .filter((job) => job.serves && excessOf(plan, job) > 0)
      .map((job) => texts.stands(job.dish.shortTitle, excessOf(plan, job), together && !menu.progress)),
    ...sittingsOf(menu).flatMap(([dish], position) => {
      const gap = (plan.sittings[position] ?? 0) - (plan.sittings[position - 1] ?? Infinity);
      return dish && gap > gapMin && position >= (menu.progress?.served.length ?? 0)
        ? [texts.gap(dish.shortTitle, gap)]
        : [];
    }),
    ...menu.dishes.filter(({ estimated }) => estimated).map(({ shortTitle }) => texts.estimated(shortTitle)),
  ];
}

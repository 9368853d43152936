import {
  MAX_BURNERS,
  MIN_COURSES,
  type Change,
  type CoachingRequest,
  type Refusal,
  type RefusalCode,
} from '@tavola/domain/coaching';
import { menuOf } from './menu.ts';
import { changed, laterTimes, statusOf, timeless, withNotice, works, type Trial } from './trial.ts';

const MAX_CHANGES = 3;
const PLENTY = 20;

const MESSAGES: Record<RefusalCode, string> = {
  needs_oven: 'This menu needs an oven',
  too_soon: 'There is not enough time before the serving time',
  needs_night: 'This menu would need work or heat between 23:00 and 07:00',
  cook_away: 'This menu would need work or heat while the cook is out',
  needs_burners: 'This menu needs more burners at once',
  oven_busy: 'These dishes need the oven at the same time',
  needs_hands: 'These dishes need more hands at once than the kitchen has',
  undecided: 'The planner ran out of search steps before it found a plan or ruled one out',
};

/** The ways to make room in the kitchen, from the smallest sacrifice to the largest. */
function kitchenChanges({ style, burners, cooks, servings, courses }: CoachingRequest): Change[][] {
  const otherStyle: Change = { style: style === 'together' ? 'in_courses' : 'together' };
  const help: Change[] = [
    ...(burners < MAX_BURNERS ? [{ burners: burners + 1 }] : []),
    ...(cooks < 2 ? [{ cooks: 2 }] : []),
  ];
  const everything: Change = { burners: Math.min(MAX_BURNERS, burners + 2), cooks: 2 };
  const fewerDishes = [...courses]
    .reverse()
    .map((left) => ({ courses: courses.filter((entry) => entry !== left) }))
    .filter((change) => change.courses.filter(({ course }) => course !== 'side').length >= MIN_COURSES);
  const fewerServings = [8, 4].filter((count) => count < servings).map((count) => ({ servings: count }));
  const withOthers = (changes: Change[]): Change[] =>
    changes.flatMap((change) => [change, { ...otherStyle, ...change }]);
  return [
    [otherStyle, ...help],
    [...help.map((change) => ({ ...otherStyle, ...change })), ...fewerDishes, ...fewerServings],
    withOthers([everything, ...fewerDishes]),
    withOthers([...fewerDishes, ...fewerServings].map((change) => ({ ...everything, ...change }))),
  ];
}

/** The ways to make a menu that the kitchen can cook fit the clock. */
function clockChanges(trial: Trial): Change[] {
  const { allowNight, away } = trial.request;
  const eased: Change[] = [
    ...(allowNight ? [] : [{ allowNight: true }]),
    ...(away.length > 0 ? [{ away: [] }] : []),
  ];
  const changes = [...laterTimes(trial), ...eased.filter((change) => works(changed(trial, change)))];
  if (changes.length > 0 || eased.length === 0) return changes;
  return completed(trial, Object.assign({}, ...eased) as Change);
}

/** `change`, with whatever the clock then needs as well. */
function completed(trial: Trial, change: Change): Change[] {
  const next = changed(trial, change);
  if (works(next)) return [change];
  return clockChanges(next)
    .slice(0, 1)
    .map((more) => ({ ...change, ...more }));
}

function changesFor(trial: Trial, kitchenCopes: boolean): Change[] {
  if (kitchenCopes) return works(trial) ? [{}] : clockChanges(trial);
  for (const candidates of kitchenChanges(trial.request)) {
    const found: Change[] = [];
    for (const change of candidates) {
      if (found.length < MAX_CHANGES && works(timeless(changed(trial, change))))
        found.push(...completed(trial, change));
    }
    if (found.length > 0) return found;
  }
  return [];
}

function causeOf(trial: Trial, kitchenCopes: boolean): RefusalCode {
  if (kitchenCopes) {
    if (works(withNotice(trial))) return 'too_soon';
    if (
      trial.request.away.length > 0 &&
      (trial.request.allowNight || works(withNotice(changed(trial, { away: [] }))))
    )
      return 'cook_away';
    return 'needs_night';
  }
  if (works(timeless(trial), { capacity: { burner: PLENTY } })) return 'needs_burners';
  return statusOf(timeless(trial), { capacity: { burner: PLENTY, hands: PLENTY } }) === 'infeasible' ||
    works(timeless(trial), { capacity: { oven: PLENTY } })
    ? 'oven_busy'
    : 'needs_hands';
}

/** Names why a request has no plan, and finds changes with which it has one. `proved` is false if the search ran out. */
export function refuse(asked: Trial, proved: boolean): Refusal {
  const { dishes } = menuOf(asked.request, asked.recipes, asked.now);
  const needsOven =
    !asked.request.oven && dishes.some(({ steps }) => steps.some(({ equipment }) => equipment === 'oven'));
  const oven: Change = needsOven ? { oven: true } : {};
  const trial = changed(asked, oven);
  const kitchenCopes = works(timeless(trial));
  const code = needsOven ? 'needs_oven' : proved ? causeOf(trial, kitchenCopes) : 'undecided';
  const changes = changesFor(trial, kitchenCopes)
    .slice(0, MAX_CHANGES)
    .map((change) => ({ ...oven, ...change }));
  return { code, message: MESSAGES[code], changes };
}

import { z } from 'zod';
import { COURSES, MAX_SERVINGS, MIN_SERVINGS } from '../catalogue/index.ts';
import { langSchema } from '../text/index.ts';
import { isTimeZone, TOKYO } from './clock.ts';

export const MIN_COURSES = 2;
export const MIN_NOTICE_MIN = 30;
export const MAX_BURNERS = 6;
/** Course by course: the time from one course to the next, of which the cook spends the first part at the table. */
export const GAP_MIN = { least: 10, usual: 25, most: 60 } as const;
export const AT_TABLE_MIN = 10;
export const MAX_AWAY_PERIODS = 10;

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => /^2\d{3}-/.test(text), 'The year is out of range');
const id = z.string().min(1).max(260);

const courseSchema = z.object({
  course: z.enum(COURSES),
  recipeId: id,
  swaps: z
    .record(id, id)
    .refine((swaps) => Object.keys(swaps).length <= 60, 'Too many swaps')
    .optional(),
});

const awaySchema = z
  .object({ from: instantSchema, to: instantSchema })
  .refine(({ from, to }) => Date.parse(from) < Date.parse(to), 'The time away must end after it starts');

/** A side is one more entry in `courses`. It goes with the main and does not count as a course. */
export const coachingRequestSchema = z.object({
  courses: z
    .array(courseSchema)
    .max(COURSES.length)
    .refine(
      (courses) => courses.filter(({ course }) => course !== 'side').length >= MIN_COURSES,
      'Choose at least two courses',
    )
    .refine(
      (courses) =>
        (['course', 'recipeId'] as const).every(
          (field) => new Set(courses.map((entry) => entry[field])).size === courses.length,
        ),
      'Each course and each recipe may appear once',
    ),
  servings: z.int().min(MIN_SERVINGS).max(MAX_SERVINGS),
  targetTime: instantSchema,
  burners: z.int().min(1).max(MAX_BURNERS),
  oven: z.boolean(),
  cooks: z.int().min(1).max(2).default(1),
  style: z.enum(['together', 'in_courses']).default('together'),
  gapMin: z.int().min(GAP_MIN.least).max(GAP_MIN.most).default(GAP_MIN.usual),
  away: z.array(awaySchema).max(MAX_AWAY_PERIODS).default([]),
  allowNight: z.boolean().default(false),
  timeZone: z.string().max(64).refine(isTimeZone, 'Unknown time zone').default(TOKYO),
  lang: langSchema.default('en'),
});
export type CoachingRequest = z.infer<typeof coachingRequestSchema>;

export const REFUSAL_CODES = [
  'needs_oven',
  'too_soon',
  'needs_night',
  'cook_away',
  'needs_burners',
  'oven_busy',
  'needs_hands',
  'undecided',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

const { courses, servings, targetTime, burners, oven, cooks, style, away, allowNight } =
  coachingRequestSchema.shape;

/** New values for fields of a refused request, with which the solver has found a plan. */
export const changeSchema = z
  .object({
    courses,
    servings,
    targetTime,
    burners,
    oven,
    cooks: cooks.unwrap(),
    style: style.unwrap(),
    away: away.unwrap(),
    allowNight: allowNight.unwrap(),
  })
  .partial();
export type Change = z.infer<typeof changeSchema>;

export const refusalSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
  changes: z.array(changeSchema),
});
export type Refusal = z.infer<typeof refusalSchema>;

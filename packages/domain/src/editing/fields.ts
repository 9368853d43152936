import { z } from 'zod';
import { parseQuantity } from '../quantity/index.ts';

// Fields as editors type them: full-width digits, another letter case, stray spaces, null for "none".

const fold = (value: unknown): unknown =>
  typeof value === 'string' ? value.normalize('NFKC').trim().toLowerCase() : value;

export const typedNumber = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === 'string' ? (parseQuantity(value) ?? value) : value), schema);

export const whole = (min: number, max: number) => typedNumber(z.int().min(min).max(max));

export const choice = <const T extends readonly [string, ...string[]]>(values: T) =>
  z.preprocess(fold, z.enum(values));

export const id = z.preprocess(
  fold,
  z
    .string()
    .max(120)
    .regex(/^[a-z0-9]+(?:[-_]+[a-z0-9]+)*$/, 'Use letters and digits, joined by hyphens'),
);

export const line = (max: number) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.normalize('NFC').trim() : value),
    z.string().min(1).max(max),
  );

export const text = (max: number) =>
  z.union([line(max), z.strictObject({ en: line(max), ja: line(max) })], {
    error: `Give a text of 1 to ${max} characters, or one each for en and ja`,
  });

const withoutBlanks = (value: unknown): unknown =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).filter(([, item]) => item !== null && item !== ''))
    : value;

/** An unknown field is refused, since it is usually a misspelt known one. */
export const record = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(withoutBlanks, z.strictObject(shape));

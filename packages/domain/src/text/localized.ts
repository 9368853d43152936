import { z } from 'zod';

export const LANGS = ['en', 'ja'] as const;
export const langSchema = z.enum(LANGS);
export type Lang = z.infer<typeof langSchema>;

export const localizedSchema = z.object({ en: z.string(), ja: z.string() });
export type Localized = z.infer<typeof localizedSchema>;

/** `T` with every bilingual text replaced by a string. */
export type InOneLanguage<T> = T extends Localized
  ? string
  : T extends object
    ? { [K in keyof T]: InOneLanguage<T[K]> }
    : T;

const isLocalized = (value: object): value is Localized => 'en' in value && 'ja' in value;

function pick(value: unknown, lang: Lang): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => pick(item, lang));
  if (isLocalized(value)) return value[lang];
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, pick(item, lang)]));
}

/** A deep copy of plain data with each bilingual text in one language. */
export function localize<T>(value: T, lang: Lang): InOneLanguage<T> {
  return pick(value, lang) as InOneLanguage<T>;
}

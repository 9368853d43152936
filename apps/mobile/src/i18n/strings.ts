import type { Lang } from '@tavola/domain/text';
import { createInstance } from 'i18next';
import { getLanguage, useLanguage } from './language.ts';

// Hermes has no Intl.PluralRules. i18next then uses "one or other", which is right for both languages here.
const i18next = createInstance();
void i18next.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

type Texts = Record<string, string>;
type Key<English> = Exclude<keyof English & string, `${string}_one`>;
type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;
type Values<Text> = [Placeholder<Text>] extends [never]
  ? []
  : [values: Record<Placeholder<Text>, string | number>];

export type Translate<English> = <K extends Key<English>>(key: K, ...values: Values<English[K]>) => string;

export interface Strings<English> extends Record<Lang, Translate<English>> {
  /** In the current language, for code outside components. */
  t: Translate<English>;
}

/**
 * One feature's texts. Japanese must have exactly the English keys, and each `{{placeholder}}` must be supplied.
 * An English key ending in `_one` is the singular of the key without it, chosen by `count`.
 */
export function defineStrings<const English extends Texts>(
  namespace: string,
  texts: { en: English; ja: Record<Key<NoInfer<English>>, string> },
): Strings<English> {
  function translator(lng: Lang): Translate<English> {
    i18next.addResourceBundle(lng, namespace, texts[lng]);
    return (key: string, ...[values]: unknown[]) => {
      const replace = values as Record<string, string | number> | undefined;
      const count = typeof replace?.count === 'number' ? replace.count : undefined;
      return i18next.t(key, { lng, ns: namespace, replace, count });
    };
  }
  const byLanguage = { en: translator('en'), ja: translator('ja') };
  return { ...byLanguage, t: (key, ...values) => byLanguage[getLanguage()](key, ...values) };
}

export function useStrings<English>(strings: Strings<English>): Translate<English> {
  return strings[useLanguage()];
}

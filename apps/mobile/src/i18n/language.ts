import type { Lang } from '@tavola/domain/text';
import { getLocales } from 'expo-localization';
import { createSignal, useSignal } from '../data/signal.ts';
import { settingsStore } from '../data/stores.ts';
import { setPageLanguage } from '../platform/page';

function preferredLanguage(): Lang {
  const wishes = [settingsStore.getValue('language'), ...getLocales().map((locale) => locale.languageCode)];
  return wishes.find((wish) => wish === 'ja' || wish === 'en') ?? 'en';
}

const language = createSignal(preferredLanguage());
setPageLanguage(language.get());
settingsStore.addValueListener('language', () => {
  language.set(preferredLanguage());
  setPageLanguage(language.get());
});

export function getLanguage(): Lang {
  return language.get();
}

export function useLanguage(): Lang {
  return useSignal(language);
}

/** Overrides the device's language, and is remembered. */
export function setLanguage(lang: Lang): void {
  settingsStore.setValue('language', lang);
}

import type { CatalogueRecipe, RecipeCard } from '@tavola/domain/catalogue';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { api } from '../../data/api.ts';
import { onChanceToSync } from '../../data/online.ts';
import { useLanguage } from '../../i18n/language.ts';
import { roomyDisk } from '../../platform/disk';
import { keepPictures } from '../../platform/pictures';
import { createCatalogueCache, type CatalogueCache, type CatalogueState } from './catalogue-cache.ts';
import { pictureAddress } from './dish-picture.tsx';

/** Past this many, a recipe opened offline shows its card picture enlarged. */
const MAX_HERO_PICTURES = 200;

export const catalogue: CatalogueCache = createCatalogueCache(roomyDisk, api);

export function useCatalogue<T>(select: (state: CatalogueState) => T): T {
  return useSyncExternalStore(catalogue.state.subscribe, () => select(catalogue.state.get()));
}

export function useRecipeCards(): RecipeCard[] {
  return useCatalogue((state) => state.cards)(useLanguage());
}

/** Each is undefined until it has been read from the device, and stays so when the catalogue lacks it. */
export function useRecipes(ids: readonly string[]): (CatalogueRecipe | undefined)[] {
  const recipes = useCatalogue((state) => state.recipes);
  const cards = useCatalogue((state) => state.cards);
  const key = JSON.stringify(ids);
  const wanted = useMemo(() => JSON.parse(key) as string[], [key]);
  useEffect(() => wanted.forEach((id) => void catalogue.load(id)), [wanted, cards]);
  return useMemo(() => wanted.map((id) => recipes.get(id)), [wanted, recipes]);
}

export function useRecipe(id: string): CatalogueRecipe | undefined {
  return useRecipes([id])[0];
}

async function refreshWithPictures(): Promise<void> {
  await catalogue.refresh();
  const { cards, failure } = catalogue.state.get();
  if (failure) return;
  const all = cards('en');
  const urls = [
    ...all.map((card) => card.cardImageUrl),
    ...all.slice(0, MAX_HERO_PICTURES).map((card) => card.imageUrl),
  ];
  await keepPictures([...new Set(urls.filter(Boolean))].map(pictureAddress));
}

/** Brings the catalogue up to date at launch, on reconnecting and on returning to the app. */
export function useCatalogueRefresh(): void {
  useEffect(() => {
    void refreshWithPictures();
    return onChanceToSync(() => void refreshWithPictures());
  }, []);
}

import type { CatalogueRecipe, Substitute } from '@tavola/domain/catalogue';
import type { Lang } from '@tavola/domain/text';

/** Undefined when the recipe no longer has that ingredient. */
export function originalName(recipe: CatalogueRecipe, ingredientId: string, lang: Lang): string | undefined {
  return recipe.ingredients.find((row) => row.ingredientId === ingredientId)?.name[lang];
}

export function substituteName(substitute: Substitute, lang: Lang): string {
  return (substitute.label ?? substitute.name)[lang];
}

import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import { bundledFiles } from '../bundled-files.ts';
import { checkBatch } from './import/plan-import.ts';
import { readBatch } from './import/read-batch.ts';

/** The recipes that ship with the program, read without a database. */
export async function readBundledRecipes(): Promise<CatalogueRecipe[]> {
  const { recipes } = checkBatch(await readBatch([], bundledFiles.catalogue));
  return recipes.flatMap(({ row }) => (row.built ? [JSON.parse(row.built) as CatalogueRecipe] : []));
}

import { isDeepStrictEqual } from 'node:util';
import { substitutesOf, type CatalogueRecipe } from '@tavola/domain/catalogue';
import { buildIngredient, buildRecipe, type IngredientRecord, type Pantry, type SubstituteRecord } from '@tavola/domain/editing';
import type { pantryRecords, recipes } from '../tables.ts';
import type { Batch, PantryEntry, RecipeEntry } from './batch.ts';
import type { Change, ImportReport } from './report.ts';

type PantryRow = Omit<typeof pantryRecords.$inferSelect, 'formatVersion'>;
type RecipeRow = Omit<typeof recipes.$inferSelect, 'formatVersion' | 'revision' | 'importId'>;

export interface StoredCatalogue {
  pantry: PantryRow[];
  recipes: RecipeRow[];
}

/** The rows to write. A recipe that is not `visible` changed in nothing that phones receive. */
export interface ImportPlan extends ImportReport {
  pantry: PantryRow[];
  recipes: { row: RecipeRow; visible: boolean }[];
}

const pantryKey = ({ kind, id }: Pick<PantryRow, 'kind' | 'id'>): string => `${kind} ${id}`;

function planPantry(batch: Batch, stored: PantryRow[], plan: ImportPlan): Pantry {
  const rows = new Map(stored.map((row) => [pantryKey(row), row]));
  const given = batch.entries.filter((entry): entry is PantryEntry => entry.kind !== 'recipe');
  const spare = batch.spareIngredients.filter((entry) => !rows.has(pantryKey(entry)));
  for (const { kind, id, bundled, record } of [...spare, ...given]) {
    const row = { kind, id, bundled, record };
    const before = rows.get(pantryKey(row));
    const same = isDeepStrictEqual(before?.record, record);
    if (!same || before?.bundled !== bundled) plan.pantry.push(row);
    plan.changes.push({ kind, id, outcome: same ? 'unchanged' : before ? 'updated' : 'added' });
    rows.set(pantryKey(row), row);
  }

  // Sorted, so that a recipe comes out the same whichever order its substitutes arrived in.
  const recordsOf = (kind: PantryRow['kind']): unknown[] =>
    [...rows.values()]
      .filter((row) => row.kind === kind)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map(({ record }) => record);
  const ingredients = new Map((recordsOf('ingredient') as IngredientRecord[]).map((record) => [record.id, buildIngredient(record)]));

  for (const entry of given) {
    if (entry.kind !== 'substitute') continue;
    for (const field of ['originalId', 'substituteIngredientId'] as const) {
      if (ingredients.has(entry.record[field])) continue;
      const message = `There is no ingredient "${entry.record[field]}"`;
      plan.problems.push({ file: entry.file, subject: pantryKey(entry), field, message });
    }
  }
  return { ingredients, substitutes: recordsOf('substitute') as SubstituteRecord[] };
}

/** What differs, in words; empty when nothing does. */
function differences(before: CatalogueRecipe, after: CatalogueRecipe): string {
  const fields = Object.keys({ ...before, ...after }) as (keyof CatalogueRecipe)[];
  const changed = fields.filter((field) => field !== 'updatedAt' && !isDeepStrictEqual(before[field], after[field]));
  const kept = new Set(substitutesOf(after).map(({ id }) => id));
  const dropped = [...new Set(substitutesOf(before).map(({ id }) => id))].filter((id) => !kept.has(id));
  return changed.join(', ') + (dropped.length > 0 ? `; no longer offers ${dropped.join(', ')}` : '');
}

function planArchiving(before: RecipeRow, bundled: boolean, plan: ImportPlan): void {
  const visible = before.status === 'published';
  if (visible) plan.recipes.push({ row: { ...before, bundled, status: 'archived' }, visible });
  plan.changes.push({ kind: 'recipe', id: before.id, outcome: visible ? 'archived' : 'unchanged' });
}

function planRecipe(entry: RecipeEntry, before: RecipeRow | undefined, pantry: Pantry, now: Date, plan: ImportPlan): void {
  const { id, file, bundled, record, refusedFields } = entry;
  const where = { file, subject: `recipe ${id}` };
  const note = (outcome: Change['outcome'], detail?: string): void => void plan.changes.push({ kind: 'recipe', id, outcome, detail });
  if (record.archived) return before ? planArchiving(before, bundled, plan) : note('unchanged');

  const result = buildRecipe(record, pantry);
  if (result.status === 'invalid') {
    for (const problem of result.problems) if (!refusedFields.includes(problem.field)) plan.problems.push({ ...where, ...problem });
    return;
  }
  if (result.status === 'draft') {
    if (refusedFields.length > 0 && result.missing.some((field) => refusedFields.includes(field))) {
      // It is a draft only because a wrong value was left out, so its ingredients are judged as a finished recipe's.
      record.ingredients?.forEach(({ ingredientId }, n) => {
        if (pantry.ingredients.has(ingredientId)) return;
        plan.problems.push({ ...where, field: `ingredients[${n}].ingredientId`, message: `There is no ingredient "${ingredientId}"` });
      });
    }
    const replaces = !before || before.status === 'draft';
    if (replaces) plan.recipes.push({ row: { id, status: 'draft', bundled, record, built: null }, visible: false });
    return note('draft', `${replaces ? 'not published' : `the ${before.status} recipe stays as it is`}; lacks ${result.missing.join(', ')}`);
  }

  const previous = before?.built ? (JSON.parse(before.built) as CatalogueRecipe) : undefined;
  const { imageUrl, cardImageUrl } = entry.pictures ?? previous ?? result.recipe;
  const built = JSON.stringify({ ...result.recipe, imageUrl, cardImageUrl, updatedAt: now.toISOString() });
  const live = before?.status === 'published' ? previous : undefined;
  const detail = live && differences(live, JSON.parse(built) as CatalogueRecipe);
  if (result.recipe.estimated) {
    plan.notes.push({ ...where, message: 'Its step times are estimates, shared out from totalMinutes. Give each step a durationMin' });
  }

  if (before && detail === '') {
    if (before.bundled !== bundled || !isDeepStrictEqual(before.record, record)) {
      plan.recipes.push({ row: { ...before, bundled, record }, visible: false });
    }
    return note('unchanged');
  }
  plan.recipes.push({ row: { id, status: 'published', bundled, record, built }, visible: true });
  note(live ? 'updated' : 'added', detail);
}

/** Works out what a batch does to the stored catalogue, without touching anything. */
export function planImport(batch: Batch, stored: StoredCatalogue, now: Date): ImportPlan {
  const plan: ImportPlan = { problems: [...batch.problems], notes: [...batch.notes], changes: [], pantry: [], recipes: [] };
  const pantry = planPantry(batch, stored.pantry, plan);
  const pantryChanged = plan.changes.some(({ kind, outcome }) => outcome === 'updated' || (kind === 'substitute' && outcome === 'added'));

  const untouched = new Map(stored.recipes.map((row) => [row.id, row]));
  for (const entry of batch.entries) {
    if (entry.kind !== 'recipe') continue;
    planRecipe(entry, untouched.get(entry.id), pantry, now, plan);
    untouched.delete(entry.id);
  }

  for (const row of untouched.values()) {
    if (row.status !== 'published') continue;
    if (row.bundled && batch.bundledFingerprint) {
      planArchiving(row, true, plan);
    } else if (pantryChanged) {
      // Recipes carry their own copies of ingredients and substitutes.
      const { id, bundled, record } = row;
      planRecipe({ kind: 'recipe', id, file: '(imported earlier)', bundled, record, refusedFields: [] }, row, pantry, now, plan);
    }
  }
  return plan;
}

/** What `--check` reports: the batch against an empty catalogue. */
export function checkBatch(batch: Batch): ImportPlan {
  return planImport(batch, { pantry: [], recipes: [] }, new Date(0));
}

import type { CatalogueRecipe } from '@tavola/domain/catalogue';
import type { IngredientRecord, RecipeRecord, SubstituteRecord } from '@tavola/domain/editing';

/** Something to tell the editor, and where it is. */
export interface Finding {
  file?: string;
  /** Such as "recipe carbonara". */
  subject?: string;
  field?: string;
  message: string;
}

export type Pictures = Pick<CatalogueRecipe, 'imageUrl' | 'cardImageUrl'>;

interface Source {
  id: string;
  file: string;
  /** Whether the file is part of the bundled catalogue. */
  bundled: boolean;
}

export type PantryEntry = Source &
  ({ kind: 'ingredient'; record: IngredientRecord } | { kind: 'substitute'; record: SubstituteRecord });

export interface RecipeEntry extends Source {
  kind: 'recipe';
  record: RecipeRecord;
  pictures?: Pictures;
  /** Fields that were refused and left out, so that the rest of the record can still be checked. */
  refusedFields: string[];
}

export type Entry = PantryEntry | RecipeEntry;

/** Everything that an import takes from files. It is plain data, and can be handed to another process. */
export interface Batch {
  entries: Entry[];
  /** Bundled ingredients that the entries use without defining. They count only if the database lacks them. */
  spareIngredients: PantryEntry[];
  /** Picture files by name. */
  images: Map<string, Uint8Array>;
  /** Set when the batch holds the whole bundled catalogue. */
  bundledFingerprint?: string;
  problems: Finding[];
  notes: Finding[];
}

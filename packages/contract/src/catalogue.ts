import { catalogueRecipeSchema, COURSES, recipeCardSchema } from '@tavola/domain/catalogue';
import { MAX_QUERY_LENGTH } from '@tavola/domain/search';
import { langSchema } from '@tavola/domain/text';
import { z } from 'zod';

const MAX_CARDS = 100;

/** A form sends its empty fields too (`?course=`), and they mean "any". */
const blankAsAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema);

/** `GET /api/recipes/{id}` */
export const recipeQuerySchema = z.object({ lang: blankAsAbsent(langSchema.default('en')) });

/** `GET /api/recipes` */
export const searchQuerySchema = recipeQuerySchema.extend({
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  course: blankAsAbsent(z.enum(COURSES).optional()),
  region: z.string().max(MAX_QUERY_LENGTH).optional(),
  maxMinutes: blankAsAbsent(z.coerce.number().min(0).optional()),
  limit: blankAsAbsent(z.coerce.number().int().min(1).max(MAX_CARDS).default(MAX_CARDS)),
});
export const searchResultSchema = z.object({ recipes: z.array(recipeCardSchema) });
export type SearchResult = z.infer<typeof searchResultSchema>;

/** `GET /api/catalogue`. Without `since`, the feed starts at the beginning. */
export const catalogueFeedQuerySchema = z.object({ since: z.string().max(100).optional() });

export const catalogueFeedSchema = z.object({
  /** Opaque. Store it together with this page's changes, and send it as `since` next time. */
  revision: z.string(),
  /** This page starts the catalogue afresh, as `since` was absent or is not this database's: drop what is cached. */
  reset: z.boolean(),
  /** New and changed recipes. A picture's address is an HTTPS URL or a path on this server. */
  recipes: z.array(catalogueRecipeSchema),
  removed: z.array(z.string()),
  /** Whether another page follows. */
  more: z.boolean(),
});
export type CatalogueFeed = z.infer<typeof catalogueFeedSchema>;

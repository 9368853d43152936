import { join } from 'node:path';
import { ingredientRecordSchema, recipeRecordSchema, substituteRecordSchema } from '@tavola/domain/editing';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { bundledFiles } from '../../bundled-files.ts';

// After changing a record's schema, rewrite the files with `npx vitest run json-schema --update`.
it.each([
  ['recipe', recipeRecordSchema],
  ['ingredient', ingredientRecordSchema],
  ['substitute', substituteRecordSchema],
])("the editors' JSON Schema for a %s is up to date", async (kind, schema) => {
  const jsonSchema = { title: `Tavola ${kind}`, ...z.toJSONSchema(schema, { target: 'draft-7' }) };
  const file = join(bundledFiles.catalogue, 'schemas', `${kind}.schema.json`);
  await expect(`${JSON.stringify(jsonSchema, null, 2)}\n`).toMatchFileSnapshot(file);
});

export * from './build-recipe.ts';
export { buildIngredient } from './build-rows.ts';
export * from './records.ts';
export * from './report.ts';
export { substituteIdOf } from './build-substitute.ts';

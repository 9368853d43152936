export * from './amount.ts';
export * from './duration.ts';
export * from './parse.ts';
export * from './scale.ts';

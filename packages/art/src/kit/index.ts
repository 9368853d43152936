export * from './camera.ts';
export * from './colour.ts';
export * from './geometry.ts';
export * from './layout.ts';
export * from './paint.ts';
export * from './random.ts';
export * from './svg.ts';

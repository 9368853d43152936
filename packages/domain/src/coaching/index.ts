export * from './allowance.ts';
export * from './clock.ts';
export * from './request.ts';
export * from './timeline.ts';

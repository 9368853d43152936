export * from './clock.ts';
export * from './request.ts';
export * from './timeline.ts';

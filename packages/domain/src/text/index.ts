export * from './localized.ts';

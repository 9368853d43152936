export * from './forms.ts';
export * from './lines.ts';

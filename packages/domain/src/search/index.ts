export { searchDocument, type SearchDocument } from './search-document.ts';
export * from './search-index.ts';

/** Ingredient names are written as they read mid-sentence; this starts a line with one. */
export function sentenceCase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

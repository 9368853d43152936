import type { FontFaces } from './font-faces.ts';

const englishSans = 'SourceSans, system-ui, sans-serif';
const japaneseSans = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", system-ui, sans-serif';

export const fontFaces: FontFaces = {
  en: {
    serif: { fontFamily: 'Fraunces, Georgia, serif' },
    regular: { fontFamily: englishSans },
    strong: { fontFamily: englishSans, fontWeight: '600' },
  },
  ja: {
    serif: { fontFamily: 'ShipporiMincho, "Hiragino Mincho ProN", serif' },
    regular: { fontFamily: japaneseSans },
    strong: { fontFamily: japaneseSans, fontWeight: '600' },
  },
};

/** The page declares the fonts, and the browser swaps them in as they arrive. */
export function useFontsReady(): boolean {
  return true;
}

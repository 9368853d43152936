import { useFonts } from 'expo-font';
import type { FontFaces } from './font-faces.ts';

export const fontFaces: FontFaces = {
  en: {
    serif: { fontFamily: 'Fraunces' },
    regular: { fontFamily: 'SourceSans' },
    strong: { fontFamily: 'SourceSansSemiBold' },
  },
  ja: { serif: { fontFamily: 'ShipporiMincho' }, regular: {}, strong: { fontWeight: '600' } },
};

/** A phone does not redraw text when a font arrives, so the first screen waits for these local files. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    Fraunces: require('../../assets/fonts/fraunces-semibold.ttf'),
    ShipporiMincho: require('../../assets/fonts/shippori-mincho-semibold.ttf'),
    SourceSans: require('../../assets/fonts/source-sans-regular.ttf'),
    SourceSansSemiBold: require('../../assets/fonts/source-sans-semibold.ttf'),
  });
  return loaded || error !== null;
}

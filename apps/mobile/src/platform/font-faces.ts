import type { Lang } from '@tavola/domain/text';
import type { TextStyle } from 'react-native';

export type FontFaces = Record<
  Lang,
  Record<'serif' | 'regular' | 'strong', Pick<TextStyle, 'fontFamily' | 'fontWeight'>>
>;

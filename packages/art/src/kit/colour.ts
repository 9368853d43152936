/** Every ingredient is painted in three tones. */
export type Tones = readonly [edge: string, body: string, light: string];

export const SHADOW = '#3A1606';
export const GLINT = '#FFFBEE';

/** Blends two #RRGGBB colours. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((start) => {
    const read = (colour: string): number => parseInt(colour.slice(start, start + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** The same food lower in a heap, where less light reaches. */
export const deepen = ([edge, body, light]: Tones, share: number): Tones => [
  mix(edge, SHADOW, share * 0.3),
  mix(body, edge, share),
  mix(light, body, share),
];

import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../../..');

export const ICON_FOLDER = join(ROOT, 'apps/mobile/assets');
export const IMAGE_SIZES_PX = { card: 480, hero: 1080 } as const;

export const imagePath = (dishId: string, kind: keyof typeof IMAGE_SIZES_PX): string =>
  join(ROOT, 'catalogue/images', `${dishId}.${kind}.webp`);

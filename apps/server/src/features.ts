import type { FeatureFactory } from './context.ts';
import { healthFeature } from './system/health.ts';

export const features = {
  health: healthFeature,
} satisfies Record<string, FeatureFactory>;

export type Features = Record<keyof typeof features, FeatureFactory>;

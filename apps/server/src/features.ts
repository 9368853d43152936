import { catalogueFeature } from './catalogue/routes.ts';
import type { FeatureFactory } from './context.ts';
import { healthFeature } from './system/health.ts';

export const features = {
  health: healthFeature,
  catalogue: catalogueFeature,
} satisfies Record<string, FeatureFactory>;

export type Features = Record<keyof typeof features, FeatureFactory>;

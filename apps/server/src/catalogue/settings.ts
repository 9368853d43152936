import { z } from 'zod';
import { bundledFiles } from '../bundled-files.ts';

export const catalogueSettings = z.object({ CATALOGUE_DIR: z.string().default(bundledFiles.catalogue) });

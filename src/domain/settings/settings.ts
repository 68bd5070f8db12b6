import { z } from 'zod';

import { unitSystemSchema } from '@domain/measurements/unit';
import { SCHEMA_VERSION } from '@domain/user-data/schema-version';

export const MAX_RECENT_SEARCH_COUNT = 10;

export const settingsSchema = z.object({
  units: unitSystemSchema,
  colorScheme: z.enum(['system', 'light', 'dark']).default('system'),
  recentSearches: z.array(z.string()).max(MAX_RECENT_SEARCH_COUNT),
  sampleLoaded: z.boolean(),
  schemaVersion: z.int().positive(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  colorScheme: 'system',
  recentSearches: [],
  sampleLoaded: false,
  schemaVersion: SCHEMA_VERSION,
};

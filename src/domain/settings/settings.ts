import { z } from 'zod';

import { unitSystemSchema } from '@domain/measurements/unit';

/** The version of the storage and backup formats. */
export const SCHEMA_VERSION = 1;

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

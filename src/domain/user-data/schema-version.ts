import { z } from 'zod';

import { SCHEMA_VERSION } from '@domain/settings/settings';

const newerRecordSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** A later release of the app wrote the stored data. */
export class NewerDataError extends Error {
  override name = 'NewerDataError';
}

/** Reads only `schemaVersion`, because a later release may have changed every other field. */
export function findNewerSchemaVersion(record: unknown): number | null {
  return newerRecordSchema.safeParse(record).data?.schemaVersion ?? null;
}

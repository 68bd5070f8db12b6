import { z } from 'zod';

/** The version of the storage and backup formats. */
export const SCHEMA_VERSION = 1;

const newerRecordSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** A later release of the app wrote the stored data. */
export class NewerDataError extends Error {
  override name = 'NewerDataError';
}

/** Reads only `schemaVersion`, because a later release may have changed every other field. */
export function findNewerSchemaVersion(record: unknown): number | null {
  return newerRecordSchema.safeParse(record).data?.schemaVersion ?? null;
}

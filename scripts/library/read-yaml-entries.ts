import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { createFileProblem, createProblem, type Problem } from './problem';

export interface ReadResult<Entry> {
  /** The entries that satisfy the schema. */
  entries: Entry[];
  problems: Problem[];
}

const identifiedEntrySchema = z.object({ id: z.string().min(1) });

/** Returns the sorted paths, relative to `sourceDirectory`, of the YAML files in `subdirectory`. */
export function listYamlFiles(sourceDirectory: string, subdirectory: string): string[] {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePath.startsWith(`${subdirectory}/`) && /\.ya?ml$/.test(filePath))
    .sort();
}

/** Validates each item of a YAML list separately, so that an invalid item hides no other. */
export function readYamlEntries<Entry>(
  sourceDirectory: string,
  filePath: string,
  entrySchema: z.ZodType<Entry>,
): ReadResult<Entry> {
  const text = readFileSync(path.join(sourceDirectory, filePath), 'utf8');
  let items: unknown;
  try {
    items = parse(text);
  } catch (error) {
    // The parser appends a multi-line source excerpt to its message.
    return rejectFile(filePath, String(error).replace(/:?\n[^]*/, ''));
  }
  if (!Array.isArray(items)) {
    return rejectFile(filePath, 'expected a YAML list');
  }
  return mergeReadResults(
    items.map((item: unknown, index) => {
      const result = entrySchema.safeParse(item);
      if (result.success) {
        return { entries: [result.data], problems: [] };
      }
      const id = identifiedEntrySchema.safeParse(item).data?.id ?? `entry ${index + 1}`;
      const problems = result.error.issues.map(({ path: fieldPath, message }) =>
        createProblem({ id, filePath }, { field: z.core.toDotPath(fieldPath), message }),
      );
      return { entries: [], problems };
    }),
  );
}

export function rejectFile(filePath: string, message: string): ReadResult<never> {
  return { entries: [], problems: [createFileProblem(filePath, message)] };
}

export function mergeReadResults<Entry>(results: readonly ReadResult<Entry>[]): ReadResult<Entry> {
  return {
    entries: results.flatMap((result) => result.entries),
    problems: results.flatMap((result) => result.problems),
  };
}

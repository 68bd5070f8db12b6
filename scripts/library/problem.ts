/** A fault in one field. `field` is a path such as `ingredients[2].amount`. */
export interface FieldProblem {
  field: string;
  message: string;
}

/** A fault in a source file. `entryId` and `field` are empty when it concerns the whole file. */
export interface Problem extends FieldProblem {
  filePath: string;
  entryId: string;
}

/** A recipe or an ingredient. `filePath` is relative to the source directory. */
export interface SourceEntry {
  id: string;
  filePath: string;
}

export function createProblem(entry: SourceEntry, fieldProblem: FieldProblem): Problem {
  return { filePath: entry.filePath, entryId: entry.id, ...fieldProblem };
}

export function createFileProblem(filePath: string, message: string): Problem {
  return { filePath, entryId: '', field: '', message };
}

export function formatProblem({ filePath, entryId, field, message }: Problem): string {
  return [filePath, entryId, field, message].filter((part) => part !== '').join(': ');
}

import path from 'node:path';
import { parseArgs } from 'node:util';

import { compileLibrary } from './library/compile-library';
import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './library/library-paths';
import { writeOutputFile } from './library/output-file';
import { formatProblem } from './library/problem';

const { values: options } = parseArgs({ options: { check: { type: 'boolean', default: false } } });
const { problems, outdatedFiles } = compileLibrary(SOURCE_DIRECTORY, OUTPUT_DIRECTORY);
const outdatedFileNames = outdatedFiles.map((file) => path.basename(file.filePath)).join(', ');

if (problems.length > 0) {
  // Problems go to stdout so that they can be piped through grep.
  console.log(problems.map(formatProblem).sort().join('\n'));
  console.error(`Problems in the library source: ${problems.length}. No file was written.`);
  process.exitCode = 1;
} else if (outdatedFiles.length === 0) {
  console.log('The source is valid and the output is up to date.');
} else if (options.check) {
  console.error(`The source is valid, but differs from the output in ${outdatedFileNames}.`);
  process.exitCode = 1;
} else {
  outdatedFiles.forEach(writeOutputFile);
  console.log(`Wrote ${outdatedFileNames}.`);
}

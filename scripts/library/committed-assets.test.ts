import { compileLibrary } from './compile-library';
import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './library-paths';
import { formatProblem } from './problem';

const { problems, outdatedFiles } = compileLibrary(SOURCE_DIRECTORY, OUTPUT_DIRECTORY);

test('the library source has no problems', () => {
  expect(problems.map(formatProblem)).toEqual([]);
});

test('the committed assets equal the output of `npm run build:library`', () => {
  expect(outdatedFiles.map((file) => file.filePath)).toEqual([]);
});

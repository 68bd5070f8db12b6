import { singularizeWord } from './singularize';

test.each([
  ['limes', 'lime'],
  ['berries', 'berry'],
  ['leaves', 'leaf'],
  ['cookies', 'cookie'],
  ['olives', 'olive'],
  ['peaches', 'peach'],
  ['mangoes', 'mango'],
  ['mangos', 'mango'],
  ['sloes', 'sloe'],
  ['chilies', 'chili'],
  ['kiwis', 'kiwi'],
  ['glasses', 'glass'],
])('turns %s into %s', (plural, expected) => {
  expect(singularizeWord(plural)).toBe(expected);
});

test.each(['lime', 'lemongrass', 'hibiscus', 'molasses', 'cassis', 'ras'])('keeps %s', (word) => {
  expect(singularizeWord(word)).toBe(word);
});

import { capitalize } from './capitalize';

test.each([
  ['lime juice', 'Lime juice'],
  ['green Chartreuse', 'Green Chartreuse'],
  ['éclair', 'Éclair'],
  ['', ''],
])('capitalizes "%s" as "%s"', (text, expected) => {
  expect(capitalize(text)).toBe(expected);
});

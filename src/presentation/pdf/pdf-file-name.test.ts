import { createPdfFileName } from './pdf-file-name';

test.each([
  ['Piña Colada', 'pina-colada.pdf'],
  ['Pin\u0303a Colada', 'pina-colada.pdf'],
  ['Bee’s Knees', 'bees-knees.pdf'],
  ['Gløgg & Weißwein', 'glogg-weisswein.pdf'],
  ['  French 75! ', 'french-75.pdf'],
  ['../Half/Half\\Tea.pdf', 'half-half-tea-pdf.pdf'],
  ['抹茶ラテ', '抹茶ラテ.pdf'],
  ['मसाला चाय', 'मसाला-चाय.pdf'],
  ['Чай с лимоном', 'чай-с-лимоном.pdf'],
  ['☕️ Mocha', 'mocha.pdf'],
  ['🍹🍋', 'recipe.pdf'],
  ['...', 'recipe.pdf'],
])('names the PDF of %p %p', (recipeName, expectedFileName) => {
  expect(createPdfFileName(recipeName)).toBe(expectedFileName);
});

test('keeps a name of 4-byte characters within 255 bytes', () => {
  const fileName = createPdfFileName('𠮷'.repeat(80));

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});

test('leaves no hyphen at the end of a truncated name', () => {
  expect(createPdfFileName(`${'a'.repeat(59)} punch`)).toBe(`${'a'.repeat(59)}.pdf`);
});

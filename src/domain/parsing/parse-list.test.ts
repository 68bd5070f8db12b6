import { buildIngredientLine } from '@test/builders';

import { parseIngredientList, parseStepList } from './parse-list';

const WHOLE_RECIPE = [
  'Gin Rickey',
  '## Ingredients (serves 1)',
  '1x 2x 3x',
  '- 1.5 oz gin',
  '- 2 limes',
  '---',
  '**Method**',
  '1. Add 1.5 oz gin.',
  '2. Stir well.',
].join('\n');

describe('parseIngredientList', () => {
  test.each([
    ['plain lines', '1.5 oz gin\n2 limes'],
    ['a BOM, CRLF and blank lines', '\ufeff1.5 oz gin\r\n\r\n \r\n2 limes\r\n'],
    ['CR line breaks', '1.5 oz gin\r2 limes'],
    ['bullets', '\t•\t1.5 oz gin\n* 2 limes\n•'],
    ['checkboxes', '▢ 1.5 oz gin\n- [ ] 2 limes'],
    ['emoji bullets', '✔️ 1.5 oz gin\n🍋 2 limes'],
    ['numbering', '1. 1.5 oz gin\n2) 2 limes'],
    ['inline numbering', '1. 1.5 oz gin 2. 2 limes'],
    ['inline bullets', '• 1.5 oz gin • 2 limes'],
    ['a heading', 'INGREDIENTS:\n1.5 oz gin\n2 limes'],
    ['one sentence', 'You’ll need: 1,5 oz gin and 2 limes.'],
    ['spreadsheet rows', 'Ingredient\tAmount\tUnit\nGin\t1,5\toz\n\t\t\nLimes\t2\t'],
    ['quoted cells', '"Gin","1,5","oz"\n"Limes","2",""'],
    ['a unit column before the amount', 'oz\t1.5\tGin\n\t2\tLimes'],
    ['a title', 'Gin Rickey:\n1.5 oz gin\n2 limes'],
    ['a code block', '```\n1.5 oz gin\n2 limes\n```'],
    ['a Markdown table', '| Qty | Item |\n|---|---|\n| 1.5 oz | gin |\n| 2 | limes |'],
    ['measures above their names', '1.5 oz\nGin\n2\nLimes'],
    ['measures below their names', 'Gin\n1.5 oz\nLimes\n2'],
    ['a whole recipe', WHOLE_RECIPE],
  ])('reads %s', (_format, text) => {
    expect(parseIngredientList(text)).toEqual([
      buildIngredientLine({ name: 'Gin', amount: 1.5, unit: 'oz' }),
      buildIngredientLine({ name: 'Limes', amount: 2, unit: 'piece' }),
    ]);
  });

  test('keeps each remark of a sentence with its ingredient', () => {
    expect(parseIngredientList('gin (dry, cold), 1 lime, thinly sliced, tonic')).toMatchObject([
      { name: 'Gin', note: 'dry, cold' },
      { name: 'Lime', note: 'thinly sliced' },
      { name: 'Tonic', note: '' },
    ]);
  });

  test('moves a subheading to the notes of the lines under it', () => {
    expect(parseIngredientList('2 oz gin\nFor the syrup:\n1 cup sugar')).toMatchObject([
      { name: 'Gin', note: '' },
      { name: 'Sugar', note: 'For the syrup' },
    ]);
  });

  test('marks the lines under a garnish subheading as optional', () => {
    expect(parseIngredientList('2 oz gin\nGarnish:\n1 olive')).toMatchObject([
      { name: 'Gin', isOptional: false },
      { name: 'Olive', isOptional: true },
    ]);
  });

  test.each(['', ' \n\n', 'Ingredients:'])('returns no lines for %j', (text) => {
    expect(parseIngredientList(text)).toEqual([]);
  });
});

describe('parseStepList', () => {
  test.each([
    ['plain lines', 'Add 1.5 oz gin.\nStir well.'],
    ['a BOM, CRLF and blank lines', '\ufeffAdd 1.5 oz gin.\r\n\r\nStir\u00a0well.\r\n'],
    ['bullets', '- Add 1.5 oz gin.\n☐ Stir well.'],
    ['numbering', '1.Add 1.5 oz gin.\n(2) Stir well.'],
    ['emoji numbering', '1️⃣ Add 1.5 oz gin.\n2️⃣ Stir well.'],
    ['step labels', 'Step 1: Add 1.5 oz gin.\nSTEP 2 - Stir well.'],
    ['step labels on their own lines', 'Step 1\nAdd 1.5 oz gin.\n\nStep 2\n\nStir well.'],
    ['numbers on their own lines', '1\nAdd 1.5 oz gin.\n2\nStir well.'],
    ['wrapped lines', '1. Add\n1.5 oz gin.\n2. Stir\n   well.'],
    ['inline numbering', 'Directions: 1. Add 1.5 oz gin. 2. Stir well.'],
    ['inline step labels', 'Step 1 Add 1.5 oz gin. Step 2 Stir well.'],
    ['spreadsheet rows', 'Step\tInstruction\n1\tAdd 1.5 oz gin.\n2\tStir well.'],
    ['a whole recipe', WHOLE_RECIPE],
  ])('reads %s', (_format, text) => {
    expect(parseStepList(text)).toEqual(['Add 1.5 oz gin.', 'Stir well.']);
  });

  test.each([
    '1.5 oz of gin goes in first.',
    '2 - 3 minutes later, strain.',
    '10 minutes before serving, add ice.',
    'Count to 10. Strain.',
    'Preparation takes a day.',
  ])('leaves %j unchanged', (text) => {
    expect(parseStepList(text)).toEqual([text]);
  });

  test.each([
    ['1. Count to 10. Strain. 2. Serve.', ['Count to 10. Strain.', 'Serve.']],
    [
      '1. Save the peel for step 2 below.\n2. Serve.',
      ['Save the peel for step 2 below.', 'Serve.'],
    ],
    ['1. Blend on speed 2. Strain.\n2. Serve.', ['Blend on speed 2. Strain.', 'Serve.']],
  ])('does not split %j at a number within a step', (text, expected) => {
    expect(parseStepList(text)).toEqual(expected);
  });

  test('joins a subheading to the step under it', () => {
    expect(parseStepList('Syrup:\n1. Boil.\nDrink:\n1. Shake.\n2. Strain.')).toEqual([
      'Syrup: Boil.',
      'Drink: Shake.',
      'Strain.',
    ]);
  });

  test('keeps unmarked sentences apart after a line with a bullet', () => {
    expect(parseStepList('🍋 Juice the lemons.\nAdd water.\nStir.')).toEqual([
      'Juice the lemons.',
      'Add water.',
      'Stir.',
    ]);
  });

  test.each(['', '\r\n', 'Method:\n1.'])('returns no steps for %j', (text) => {
    expect(parseStepList(text)).toEqual([]);
  });
});

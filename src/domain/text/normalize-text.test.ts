import { normalizeText } from './normalize-text';

test.each([
  ['Piña Colada', 'pina colada'],
  ['Pin\u0303a Colada', 'pina colada'],
  ['GLØGG', 'glogg'],
  ['Weißer Spritzer', 'weisser spritzer'],
  ['Cà Phê Sữa Đá', 'ca phe sua da'],
  ['İçli Işık', 'icli isik'],
  ['Œil Æble', 'oeil aeble'],
  ['ＭＡＴＣＨＡ', 'matcha'],
  ['ΚΑΦΈΣ', 'καφεσ'],
  ['καφές', 'καφεσ'],
  ['Ёрш', 'ерш'],
  ['قَهْوَة', 'قهوة'],
])('folds the case and accents of %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each(["Bee's", 'Bee’s', 'Bee´s', 'Bee`s'])('removes the apostrophe of %s', (text) => {
  expect(normalizeText(text)).toBe('bees');
});

test.each(['mai-tai', 'mai – tai', '  mai   tai ', 'mai\u00a0tai', 'mai\ttai\n', 'mai \u200btai'])(
  'separates the words of %j with one space',
  (text) => {
    expect(normalizeText(text)).toBe('mai tai');
  },
);

test.each(['ほうじ茶', '식혜', 'मसाला चाय', 'ชาเย็น', '🍹', '(*\\'])(
  'keeps %s unchanged',
  (text) => {
    expect(normalizeText(text)).toBe(text);
  },
);

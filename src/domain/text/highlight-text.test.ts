import { highlightText, splitHighlightedText } from './highlight-text';

test.each([
  ['Piña Colada', ['pina'], '[Piña] Colada'],
  ['Cafe\u0301 Frappe\u0301', ['frappe'], 'Cafe\u0301 [Frappe\u0301]'],
  ["Bee's Knees", ['knees', 'bees'], "[Bee's] [Knees]"],
  ['Weißer Spritzer', ['spritz'], 'Weißer [Spritz]er'],
  ['Weißer', ['weis'], '[Weiß]er'],
  ['B-52', ['b52'], '[B-52]'],
  ['🍹 Punch', ['pun'], '🍹 [Pun]ch'],
  ['ほうじ茶', ['じ'], 'ほう[じ]茶'],
  ['Virgin Gin Fizz', ['gin'], 'Virgin [Gin] Fizz'],
  ['Margarita', ['marg', 'gari'], '[Margari]ta'],
  ['Mojito', ['zzqx'], 'Mojito'],
  ['Mojito', [], 'Mojito'],
])('highlights %s for %j as %s', (text, words, expected) => {
  const segments = splitHighlightedText(highlightText(text, words));

  const markedSegments = segments.map((item) =>
    item.isHighlighted ? `[${item.text}]` : item.text,
  );
  expect(markedSegments.join('')).toBe(expected);
});

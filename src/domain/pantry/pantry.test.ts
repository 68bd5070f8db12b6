import { addToPantry, removeFromPantry } from './pantry';

test('adds each ingredient once', () => {
  expect(addToPantry(['gin'], ['lime', 'gin'])).toEqual(['gin', 'lime']);
});

test('removes an ingredient', () => {
  expect(removeFromPantry(['gin', 'lime'], 'gin')).toEqual(['lime']);
});

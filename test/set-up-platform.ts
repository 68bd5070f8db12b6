import failOnConsole from 'jest-fail-on-console';

failOnConsole();

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.defineProperties(require('react-native'), {
  // draggable-flatlist reads it, and the real getter logs a deprecation warning.
  InteractionManager: { value: { runAfterInteractions: (task: () => void) => setImmediate(task) } },
  // The test renderer has no native views, and bottom-sheet warns about a null handle.
  findNodeHandle: { value: () => 1 },
});

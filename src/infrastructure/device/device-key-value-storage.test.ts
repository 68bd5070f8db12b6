import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageFullError } from '@domain/errors';

import { deviceKeyValueStorage as storage } from './device-key-value-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('reads the value that set wrote', async () => {
  await storage.set('key', 'value');

  expect(await storage.get('key')).toBe('value');
});

test('reads a value that multiSet wrote', async () => {
  await storage.multiSet([['key', 'value']]);

  expect(await storage.get('key')).toBe('value');
});

test('reads null for a removed key', async () => {
  await storage.set('key', 'value');

  await storage.remove('key');

  expect(await storage.get('key')).toBeNull();
});

test('does not pass an empty array to AsyncStorage.multiSet', async () => {
  await storage.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('reports a full disk from set', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.set('key', 'value')).rejects.toThrow(StorageFullError);
});

test('reports a full disk from the error array of multiSet', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce([new Error('Failed to write value.')]);

  await expect(storage.multiSet([['key', 'value']])).rejects.toThrow(StorageFullError);
});

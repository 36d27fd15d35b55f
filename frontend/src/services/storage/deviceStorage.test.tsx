import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('stores short text under its own key', async () => {
  await createDeviceStorage().setItem('key', 'text');
  expect(await AsyncStorage.getItem('key')).toBe('text');
});

test('stores 3 MB of text in rows that Android can read', async () => {
  const text = '鼓'.repeat(1_000_000);
  await createDeviceStorage().setItem('key', text);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
  expect((await createDeviceStorage().getItem('key')) === text).toBe(true);
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './storage';

const mockDisk = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: function () {
    return { create() {} };
  },
  File: function (_folder, name) {
    return {
      exists: mockDisk.has(name),
      write: (text) => mockDisk.set(name, text),
      text: async () => mockDisk.get(name),
      delete: () => mockDisk.delete(name),
    };
  },
}));

const large = (letter: string) => JSON.stringify(letter.repeat(3_000_000));

afterEach(async () => deviceStorage.remove(await deviceStorage.keys()));

test("a value past Android's 2 MB is kept in one file, which goes with it", async () => {
  await deviceStorage.set('bill', large('a'));
  await deviceStorage.set('bill', large('ž'));
  expect((await deviceStorage.get('bill')) === large('ž')).toBe(true);
  expect((await AsyncStorage.getItem('bill')).length).toBeLessThan(100);
  expect(mockDisk.size).toBe(1);
  await deviceStorage.remove(['bill']);
  expect(mockDisk.size).toBe(0);
});

test('a write that fails leaves the old value whole', async () => {
  await deviceStorage.set('bill', large('a'));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(deviceStorage.set('bill', large('b'))).rejects.toThrow('full');
  expect((await deviceStorage.get('bill')) === large('a')).toBe(true);
  expect(mockDisk.size).toBe(1);
});

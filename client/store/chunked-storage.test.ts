import { createFakeStorage } from '@/tests/support/fakes/fake-storage';

import { createChunkedStorage } from './chunked-storage';

function createStorages() {
  const backingStorage = createFakeStorage();
  return { backingStorage, storage: createChunkedStorage(backingStorage, 4) };
}

test('reads a value back from its chunks', async () => {
  const { backingStorage, storage } = createStorages();

  await storage.setItem('key', 'abcdefghij');

  expect(backingStorage.values.get('key.2')).toBe('ij');
  expect(await storage.getItem('key')).toBe('abcdefghij');
});

test('does not split a surrogate pair', async () => {
  const { backingStorage, storage } = createStorages();

  await storage.setItem('key', 'abc💅d');

  expect(backingStorage.values.get('key.0')).toBe('abc💅');
});

test('removes the chunks that a shorter value does not use', async () => {
  const { backingStorage, storage } = createStorages();
  await storage.setItem('key', 'abcdefghij');

  await storage.setItem('key', 'xy');

  expect([...backingStorage.values.keys()]).toEqual(['key', 'key.0']);
});

test('applies concurrent writes in order', async () => {
  const { storage } = createStorages();

  await Promise.all([storage.setItem('key', 'abcdefghij'), storage.setItem('key', 'xy')]);

  expect(await storage.getItem('key')).toBe('xy');
});

test('reads no value after an interrupted write', async () => {
  const { backingStorage, storage } = createStorages();
  await storage.setItem('key', 'abcdefghij');
  const { setItem } = backingStorage;
  backingStorage.setItem = (key, value) =>
    key === 'key.1' ? Promise.reject(new Error('disk full')) : setItem(key, value);

  await expect(storage.setItem('key', '0123456789')).rejects.toThrow('disk full');

  expect(await storage.getItem('key')).toBeNull();
});

test('removes a value with all its chunks', async () => {
  const { backingStorage, storage } = createStorages();
  await storage.setItem('key', 'abcdefghij');

  await storage.removeItem('key');

  expect(backingStorage.values.size).toBe(0);
});

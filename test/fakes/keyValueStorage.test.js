import {createFakeKeyValueStorage} from './keyValueStorage';

const KEYS = Array.from({length: 1000}, (_, index) => `key-${index}`);

it('rolls back a write with a row over 2 MB', async () => {
  const storage = createFakeKeyValueStorage();

  await expect(
    storage.setMany({small: 'a', large: 'é'.repeat(1_100_000)}),
  ).rejects.toThrow('CursorWindow');
  expect(await storage.getAllKeys()).toEqual([]);
});

it.each([
  ['getMany', KEYS],
  ['removeMany', KEYS],
  ['setMany', Object.fromEntries(KEYS.map(key => [key, 'value']))],
])('rejects %s of 1,000 keys', async (methodName, argument) => {
  await expect(
    createFakeKeyValueStorage()[methodName](argument),
  ).rejects.toThrow('too many SQL variables');
});

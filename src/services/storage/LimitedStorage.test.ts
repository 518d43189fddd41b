import times from 'lodash/times';
import { FakeStorage } from '../../../test/FakeStorage';
import { LimitedStorage } from './LimitedStorage';

const MANY_ENTRIES = Object.fromEntries(
  times(1200, index => [`key${index}`, 'value']),
);

it('reads more keys than one call may carry', async () => {
  const storage = new LimitedStorage(new FakeStorage(MANY_ENTRIES));

  expect(await storage.getMany(Object.keys(MANY_ENTRIES))).toEqual(
    MANY_ENTRIES,
  );
});

it('removes more keys than one call may carry', async () => {
  const storage = new LimitedStorage(new FakeStorage(MANY_ENTRIES));

  await storage.removeMany(Object.keys(MANY_ENTRIES));

  expect(await storage.getAllKeys()).toEqual([]);
});

it('stores a value of exactly 1.5 MB', async () => {
  const storage = new LimitedStorage(new FakeStorage());

  await storage.setMany({ large: 'x'.repeat(1_500_000) });

  expect(await storage.getAllKeys()).toEqual(['large']);
});

it('stores no entry when one exceeds 1.5 MB in UTF-8', async () => {
  const storage = new LimitedStorage(new FakeStorage());

  const result = storage.setMany({ small: 'x', large: '星'.repeat(500_001) });

  await expect(result).rejects.toHaveProperty('code', 'storedValueLimit');
  expect(await storage.getAllKeys()).toEqual([]);
});

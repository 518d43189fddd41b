import noop from 'lodash/noop';
import { FakeStorage } from '../../../test/FakeStorage';
import { updateSettings } from '../../domain/storedData';
import type { Settings } from '../../domain/types';
import { Database } from './Database';

async function openDatabase(storage: FakeStorage): Promise<Database> {
  const database = new Database(storage, noop);
  await database.loadData();
  return database;
}

function saveSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  return database.updateData(data => updateSettings(data, changes));
}

it('applies concurrent updates one after another', async () => {
  const storage = new FakeStorage();
  const database = await openDatabase(storage);

  await Promise.all([
    saveSettings(database, { keyPresent: true }),
    saveSettings(database, { previewMode: true }),
  ]);

  const { settings } = (await openDatabase(storage)).getData();
  expect(settings).toMatchObject({ keyPresent: true, previewMode: true });
});

it('writes only the changed value and the format version', async () => {
  const storage = new FakeStorage();
  const database = await openDatabase(storage);

  await saveSettings(database, { keyPresent: true });

  expect(storage.getEntries()).toEqual({
    formatVersion: '1',
    settings: expect.any(String),
  });
});

it('keeps the data in memory unchanged after a failed write', async () => {
  const storage = new FakeStorage();
  const database = await openDatabase(storage);
  storage.failWrites();

  const result = saveSettings(database, { keyPresent: true });

  await expect(result).rejects.toHaveProperty('code', 'storageWriteFailed');
  expect(database.getData().settings.keyPresent).toBe(false);
});

import { API_KEY, createConnectedPhone } from '../../../test/TestPhone';

it.each([
  ['deletes', 'foreground', null],
  ['keeps', 'background', API_KEY],
])(
  '%s the key of a previous installation at a %s launch',
  async (_outcome, launch, expectedKey) => {
    const phone = await createConnectedPhone();
    phone.storage.values.clear();
    phone.services.lifecycle.isBackgroundLaunch = launch === 'background';

    await phone.restartApp();

    expect(phone.services.keychain.apiKey).toBe(expectedKey);
  },
);

it('keeps the key when storage cannot be read', async () => {
  const phone = await createConnectedPhone();
  phone.storage.getMany = () => Promise.reject(new Error('I/O error'));

  await phone.restartApp();

  expect(phone.store.getState().startup.errorCode).toBe('storageReadFailed');
  expect(phone.services.keychain.apiKey).toBe(API_KEY);
});

it('starts with keyPresent while the keychain is locked', async () => {
  const phone = await createConnectedPhone();
  phone.services.keychain.isLocked = true;

  await phone.restartApp();

  expect(phone.store.getState().startup.isReady).toBe(true);
  expect(phone.data.settings.keyPresent).toBe(true);
});

it('removes the rows that an interrupted deletion left', async () => {
  const phone = await createConnectedPhone({ appIds: [] });
  phone.storage.values.set('sales/440/2027-01-05', '[]');

  await phone.restartApp();

  expect(phone.listReportKeys()).toEqual([]);
});

import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { deleteAllData } from './deleteAllData';
import { saveEvent } from './events';
import { addGoal } from './goals';

async function createPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.setSales('2027-01-05', [{ grossUsd: 10 }]);
  await phone.dispatch(saveEvent(EVENT_DRAFT));
  await phone.dispatch(addGoal(GOAL_DRAFT));
  await phone.runCheck();
  await phone.services.fileSharing.shareCsvFile('sales.csv', []);
  return phone;
}

it('leaves only the entitlement that the store restores', async () => {
  const phone = await createPhone();

  await phone.dispatch(deleteAllData());
  await phone.clock.waitForDelay(0);

  expect([...phone.storage.values.keys()]).toEqual([
    'entitlement',
    'formatVersion',
  ]);
  expect(phone.data.entitlement.isPro).toBe(true);
});

it('deletes exports and reports although the widget fails', async () => {
  const phone = await createPhone();
  phone.services.widget.publishSnapshot = () =>
    Promise.reject(new Error('publishSnapshot failed'));

  await phone.dispatch(deleteAllData());

  expect(phone.services.fileSharing.files).toEqual([]);
  expect(phone.listReportKeys()).toEqual([]);
});

it('recovers from stored data that cannot be loaded', async () => {
  const phone = await createPhone();
  phone.storage.values.set('games', '{');
  await phone.restartApp();

  await phone.dispatch(deleteAllData());

  expect(phone.store.getState().startup).toEqual({
    isReady: true,
    errorCode: null,
  });
  expect(phone.storage.values.has('games')).toBe(false);
});

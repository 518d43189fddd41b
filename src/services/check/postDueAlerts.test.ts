import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { runBackgroundTask } from '../../store/backgroundTask';
import {
  setAlertThreshold,
  setBackgroundEnabled,
} from '../../store/thunks/alerts';

/** Both games have a threshold of 100. */
async function createPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ appIds: [APP_ID, OTHER_APP_ID] });
  await phone.dispatch(setBackgroundEnabled(true));
  await phone.dispatch(setAlertThreshold(APP_ID, 100));
  await phone.dispatch(setAlertThreshold(OTHER_APP_ID, 100));
  return phone;
}

function listAlertIds(phone: TestPhone): string[] {
  return phone.services.notifications.deliveredAlerts.map(alert => alert.id);
}

it('posts an alert that names the day and no revenue', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  phone.account.setSales('2027-01-09', [{ grossUsd: 10 }]);

  await phone.runCheck();

  expect(phone.services.notifications.deliveredAlerts).toEqual([
    {
      id: '440/2027-01-09',
      appId: 440,
      title: 'First Game',
      body: '120 wishlist adds on Jan 9 (GMT). Your alert is set at 100.',
    },
  ]);
});

it('posts the newest qualifying day of each game', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 100 }]);
  phone.account.setWishlist('2027-01-08', [{ adds: 150 }]);
  phone.account.setWishlist('2027-01-09', [{ adds: 99 }], OTHER_APP_ID);
  phone.account.setWishlist('2027-01-08', [{ adds: 150 }], OTHER_APP_ID);

  await phone.runCheck();

  expect(listAlertIds(phone)).toEqual(['440/2027-01-09', '570/2027-01-08']);
});

it('posts no second alert after a process restart', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  await phone.runCheck();
  phone.account.setWishlist('2027-01-09', [{ adds: 300 }]);
  phone.exitProcess();

  await runBackgroundTask(phone.services);

  expect(phone.getFigure('wishlist_adds', '2027-01-09')).toBe(300);
  expect(listAlertIds(phone)).toEqual(['440/2027-01-09']);
});

it('posts one alert when a manual and a background check overlap', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  phone.valve.latencyMs = 100;

  await Promise.all([runBackgroundTask(phone.services), phone.runCheck()]);

  expect(listAlertIds(phone)).toEqual(['440/2027-01-09']);
});

it('posts again on the next GMT day', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  await phone.runCheck();
  phone.clock.setTime('2027-01-10T03:00:00Z');
  phone.account.setWishlist('2027-01-10', [{ adds: 120 }]);

  await phone.runCheck();

  expect(listAlertIds(phone)).toEqual(['440/2027-01-09', '440/2027-01-10']);
});

it('posts no alert on the free plan', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  await phone.setPro(false);

  await phone.runCheck();

  expect(listAlertIds(phone)).toEqual([]);
});

it('finishes ok and posts the other alerts when one notification fails', async () => {
  const phone = await createPhone();
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }], OTHER_APP_ID);
  jest
    .spyOn(phone.services.notifications, 'postAlert')
    .mockRejectedValueOnce(new Error('postAlert failed'));

  const run = await phone.runCheck();

  expect(run?.status).toBe('ok');
  expect(listAlertIds(phone)).toEqual(['570/2027-01-09']);
});

import { createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import {
  requestNotificationPermission,
  setAlertThreshold,
  setBackgroundEnabled,
} from './alerts';

it.each([
  ['granted', 'fake-push-token'],
  ['denied', null],
] as const)(
  'after a %s permission, stores pushToken=%s',
  async (answer, expectedToken) => {
    const phone = await createConnectedPhone({ isPro: true });
    phone.services.push.promptAnswer = answer;

    const permission = await phone.dispatch(requestNotificationPermission());
    await phone.clock.waitForDelay(0);

    expect(permission).toBe(answer);
    expect(phone.data.settings.pushToken).toBe(expectedToken);
  },
);

it.each([
  ['never settles', () => new Promise<string>(() => {})],
  ['rejects', () => Promise.reject(new Error('getToken failed'))],
])('posts a local alert when getToken %s', async (_name, getToken) => {
  const phone = await createConnectedPhone({ isPro: true });
  phone.services.push.getToken = getToken;
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  await phone.dispatch(setAlertThreshold(APP_ID, 100));

  await phone.dispatch(requestNotificationPermission());
  await phone.runCheck();

  expect(phone.services.notifications.deliveredAlerts).toHaveLength(1);
  expect(phone.data.settings.pushToken).toBeNull();
});

it('refuses to enable background checks with a rejected key', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  phone.valve.setFault(FAULT_RESPONSES.forbidden);
  await phone.runCheck();

  await expect(
    phone.dispatch(setBackgroundEnabled(true)),
  ).rejects.toHaveProperty('code', 'keyRejected');
});

import { createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import { MINUTE_MS } from '../../config/durations';
import { setBackgroundEnabled } from '../../store/thunks/alerts';
import { runBackgroundCheck } from '../../store/thunks/backgroundCheck';

it('finishes ok when players answers 404 and news 403 for an unreleased game', async () => {
  const phone = await createConnectedPhone();
  phone.account.setApp(APP_ID, { kind: 'unreleased' });

  const run = await phone.runCheck();

  expect(run?.status).toBe('ok');
  expect(phone.data.settings.isKeyRejected).toBe(false);
  expect(phone.data.storeSnapshots[APP_ID]).toMatchObject({
    currentPlayers: { value: null },
    news: { value: [] },
  });
});

it.each([
  ['manual', 59, ['GetAppReviews', 'GetNumberOfCurrentPlayers']],
  [
    'manual',
    60,
    [
      'appdetails',
      'GetAppReviews',
      'GetNumberOfCurrentPlayers',
      'GetNewsForApp',
    ],
  ],
  ['background', 59, []],
])(
  'a %s check after %d minutes calls %j',
  async (kind, minuteCount, expectedMethods) => {
    const phone = await createConnectedPhone({ isPro: true });
    await phone.dispatch(setBackgroundEnabled(true));
    await phone.runCheck();
    phone.clock.advanceTime(minuteCount * MINUTE_MS);
    phone.valve.requests = [];

    await (kind === 'manual'
      ? phone.runCheck()
      : phone.dispatch(runBackgroundCheck()));

    const publicRequests = phone.valve.requests.filter(
      ({ params }) => !params.key,
    );
    expect(phone.data.checkRuns[0]?.kind).toBe(kind);
    expect(publicRequests.map(({ method }) => method)).toEqual(expectedMethods);
  },
);

it('keeps the previous listing and the key when the store host answers 403', async () => {
  const phone = await createConnectedPhone();
  phone.clock.advanceDays(1);
  phone.valve.setFault(FAULT_RESPONSES.forbidden, { method: 'appdetails' });

  const run = await phone.runCheck();

  expect(run).toMatchObject({ status: 'partial', error: 'hostRefused' });
  expect(phone.data.settings.isKeyRejected).toBe(false);
  expect(phone.data.storeSnapshots[APP_ID]).toMatchObject({
    listing: { value: { name: 'First Game' } },
    currentPlayers: { value: 480 },
  });
});

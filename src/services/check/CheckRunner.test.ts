import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { removeGame, renameGame } from '../../store/thunks/games';
import { setPreviewMode } from '../../store/thunks/previewMode';

async function createPhoneWithRunningCheck(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ appIds: [APP_ID, OTHER_APP_ID] });
  phone.account.setWishlist('2027-01-09', [{ adds: 5 }], OTHER_APP_ID);
  phone.valve.latencyMs = 100;
  phone.runCheck();
  await phone.clock.waitForDelay(150);
  return phone;
}

function listRunErrors(phone: TestPhone): (string | null)[] {
  return phone.data.checkRuns.map(run => run.error);
}

it('joins a second request to the running check', async () => {
  const phone = await createPhoneWithRunningCheck();

  const run = await phone.runCheck();

  expect(phone.data.checkRuns).toEqual([run]);
  expect(phone.valve.listRequests('GetChangedDatesForPartner')).toHaveLength(1);
});

it('cancels the check and starts another when the active games change', async () => {
  const phone = await createPhoneWithRunningCheck();

  await phone.setPro(false);
  await phone.waitUntilCheckFinishes();

  expect(listRunErrors(phone)).toEqual([null, 'cancelled']);
});

it('stores no late response for a removed game', async () => {
  const phone = await createPhoneWithRunningCheck();

  await phone.dispatch(removeGame(OTHER_APP_ID));
  await phone.waitUntilCheckFinishes();

  expect(Object.keys(phone.data.dailyTotals)).toEqual(['440']);
  expect(phone.listReportKeys()).toEqual([
    'dailyTotals/440',
    'storeSnapshot/440',
  ]);
});

it('continues the check when a game is renamed', async () => {
  const phone = await createPhoneWithRunningCheck();

  await phone.dispatch(renameGame(APP_ID, 'New Name'));
  await phone.waitUntilCheckFinishes();

  expect(listRunErrors(phone)).toEqual([null]);
  expect(phone.data.games[0]?.name).toBe('New Name');
});

it('cancels the check and starts no other in preview mode', async () => {
  const phone = await createPhoneWithRunningCheck();
  phone.valve.requests = [];

  await phone.dispatch(setPreviewMode(true));
  await phone.runCheck();

  expect(listRunErrors(phone)).toEqual(['cancelled']);
  expect(phone.valve.requests).toEqual([]);
});

import range from 'lodash/range';
import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import { FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { setOffline } from '../slices/deviceSlice';
import { saveEvent } from './events';
import { addGames, lookUpGame, removeGame } from './games';
import { addGoal } from './goals';

describe('lookUpGame', () => {
  it('returns the store name', async () => {
    const phone = await createConnectedPhone({ appIds: [] });

    const candidate = await phone.dispatch(lookUpGame(APP_ID));

    expect(candidate.name).toBe('First Game');
  });

  it('proves access with one wishlist request', async () => {
    const phone = await createConnectedPhone({ appIds: [] });

    await phone.dispatch(lookUpGame(APP_ID));

    expect(phone.valve.partnerRequests).toMatchObject([
      { method: 'GetAppWishlistReporting' },
    ]);
  });

  it('accepts a game without a public store page', async () => {
    const phone = await createConnectedPhone({ appIds: [] });
    phone.account.setApp(APP_ID, { kind: 'hidden' });

    expect(await phone.dispatch(lookUpGame(APP_ID))).toMatchObject({
      name: 'App 440',
      listing: { value: null },
    });
  });

  it('accepts a game while the store host fails', async () => {
    const phone = await createConnectedPhone({ appIds: [] });
    phone.valve.setFault(FAULT_RESPONSES.serverError, { method: 'appdetails' });

    expect(await phone.dispatch(lookUpGame(APP_ID))).toEqual({
      appId: 440,
      name: 'App 440',
    });
  });

  it.each([
    ['notInAccount', 999, true],
    ['duplicateGame', APP_ID, false],
    ['proRequired', OTHER_APP_ID, false],
  ])(
    'rejects with %s for appId=%d and isPro=%s',
    async (code, appId, isPro) => {
      const phone = await createConnectedPhone({ isPro });

      await expect(phone.dispatch(lookUpGame(appId))).rejects.toHaveProperty(
        'code',
        code,
      );
    },
  );

  it('rejects the 51st game on Pro with gameLimit', async () => {
    const phone = await createConnectedPhone({ appIds: [], isPro: true });
    phone.dispatch(setOffline(true));
    await phone.dispatch(
      addGames(range(1, 51).map(appId => ({ appId, name: 'Game' }))),
    );
    phone.dispatch(setOffline(false));

    await expect(phone.dispatch(lookUpGame(APP_ID))).rejects.toHaveProperty(
      'code',
      'gameLimit',
    );
  });

  it('marks the key invalid after a 403', async () => {
    const phone = await createConnectedPhone({ appIds: [] });
    phone.valve.setFault(FAULT_RESPONSES.forbidden);

    await expect(phone.dispatch(lookUpGame(APP_ID))).rejects.toHaveProperty(
      'code',
      'keyRejected',
    );

    expect(phone.data.settings.isKeyRejected).toBe(true);
  });
});

describe('addGames', () => {
  it('starts a check', async () => {
    const phone = await createConnectedPhone({ appIds: [] });

    await phone.dispatch(addGames([{ appId: APP_ID, name: 'Game' }]));
    await phone.waitUntilCheckFinishes();

    expect(phone.data.checkRuns).toMatchObject([{ status: 'ok' }]);
  });

  it('enforces the free limit on two concurrent calls', async () => {
    const phone = await createConnectedPhone({ appIds: [] });

    const results = await Promise.allSettled(
      [APP_ID, OTHER_APP_ID].map(appId =>
        phone.dispatch(addGames([{ appId, name: 'Game' }])),
      ),
    );
    await phone.waitUntilCheckFinishes();

    expect(results[1]).toMatchObject({ reason: { code: 'proRequired' } });
    expect(phone.data.games).toMatchObject([{ appId: 440 }]);
  });
});

describe('removeGame', () => {
  it('deletes the reports, events and goals of that game only', async () => {
    const phone = await createConnectedPhone({
      appIds: [APP_ID, OTHER_APP_ID],
    });
    phone.account.setSales('2027-01-05', [{ appId: APP_ID }]);
    for (const appId of [APP_ID, OTHER_APP_ID]) {
      await phone.dispatch(saveEvent({ ...EVENT_DRAFT, appId }));
      await phone.dispatch(addGoal({ ...GOAL_DRAFT, appId }));
    }
    await phone.dispatch(addGoal({ ...GOAL_DRAFT, appId: null }));
    await phone.runCheck();

    await phone.dispatch(removeGame(APP_ID));

    expect(phone.listReportKeys()).toEqual([
      'dailyTotals/570',
      'storeSnapshot/570',
    ]);
    expect(phone.data.events).toMatchObject([{ appId: 570 }]);
    expect(phone.data.goals).toMatchObject([{ appId: 570 }, { appId: null }]);
  });
});

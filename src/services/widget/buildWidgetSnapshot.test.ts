import { createConnectedPhone, type TestPhone } from '../../../test/TestPhone';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import { removeApiKey } from '../../store/thunks/apiKey';
import { deleteAllData } from '../../store/thunks/deleteAllData';
import { removeGame } from '../../store/thunks/games';

/** At this time it is 9 January in GMT and 8 January in Pacific Time. */
async function createCheckedPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({
    isPro: true,
    time: '2027-01-09T07:30:00Z',
  });
  phone.account.setWishlist('2027-01-08', [{ adds: 100 }]);
  phone.account.setWishlist('2027-01-09', [{ adds: 200 }]);
  phone.account.setSales('2027-01-08', [{ grossUsd: 2340 }]);
  await phone.runCheck();
  return phone;
}

function getFigures(phone: TestPhone) {
  return phone.services.widget.snapshot?.games[0]?.figures;
}

it('gives each figure a caption that expires with its own report day', async () => {
  const phone = await createCheckedPhone();

  expect(getFigures(phone)).toMatchObject({
    wishlistAdds: {
      value: '200',
      caption: {
        text: 'adds today · GMT',
        expiredText: 'adds Jan 9 · GMT',
        expiresAt: Date.parse('2027-01-10T00:00:00Z'),
      },
    },
    netSales: {
      value: '$2,340',
      caption: {
        text: 'net today · PT day',
        expiredText: 'net Jan 8 · PT day',
        expiresAt: Date.parse('2027-01-09T08:00:00Z'),
      },
    },
  });
});

it('scales seven days of adds to the largest', async () => {
  const phone = await createCheckedPhone();

  expect(getFigures(phone)?.barHeights).toEqual([0, 0, 0, 0, 0, 0.5, 1]);
});

it('shows yesterday under its date while today is not published', async () => {
  const phone = await createCheckedPhone();
  phone.clock.advanceDays(1);

  await phone.runCheck();

  expect(getFigures(phone)?.wishlistAdds).toMatchObject({
    value: '200',
    caption: {
      expiredText: 'adds Jan 9 · GMT',
      expiresAt: Date.parse('2027-01-10T00:00:00Z'),
    },
  });
});

it('shows no $0 for a key without sales access', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  phone.account.hasSalesAccess = false;

  await phone.runCheck();

  expect(getFigures(phone)?.netSales.value).toBe('—');
});

it('lists a game without figures before its first check', async () => {
  const phone = await createConnectedPhone({ isPro: true });

  expect(phone.services.widget.snapshot?.games).toEqual([
    { appId: 440, name: 'First Game', figures: null },
  ]);
});

it('clears the figures when the key is removed', async () => {
  const phone = await createCheckedPhone();

  await phone.dispatch(removeApiKey());

  expect(getFigures(phone)).toBeNull();
});

it.each([
  ['removeGame', removeGame(APP_ID)],
  ['deleteAllData', deleteAllData()],
])('lists no game after %s', async (_name, thunk) => {
  const phone = await createCheckedPhone();

  await phone.dispatch(thunk);

  expect(phone.services.widget.snapshot?.games).toEqual([]);
});

it('lists no game after Pro ends', async () => {
  const phone = await createCheckedPhone();

  await phone.setPro(false);

  expect(phone.services.widget.snapshot).toEqual({ isPro: false, games: [] });
});

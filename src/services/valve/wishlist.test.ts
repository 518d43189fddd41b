import { createTestClient } from '../../../test/valve/createTestClient';
import { APP_ID } from '../../../test/valve/ScriptedAccount';

const DATE = '2027-01-08';

it('keeps totals, countries and languages as separate views', async () => {
  const { client, account } = createTestClient();
  account.setWishlist(DATE, [
    { countryCode: 'DE', adds: 20, deletes: 3, purchases: 2, gifts: 1 },
  ]);

  const { day } = await client.fetchWishlist(APP_ID, DATE);

  const counts = { adds: 20, removes: 3, purchases: 2, gifts: 1 };
  expect(day).toEqual({
    totals: counts,
    details: {
      countries: [{ countryCode: 'DE', ...counts }],
      languages: [{ languageCode: 'german', ...counts }],
      platformAdds: { windows: 10, mac: 2, linux: 1 },
    },
  });
});

it('converts language_name to lower case', async () => {
  const { client, valve } = createTestClient();
  const response = {
    wishlist_summary: {},
    language_summary: [{ language_name: 'English' }],
  };
  valve.setFault({ status: 200, body: { response } });

  const { day } = await client.fetchWishlist(APP_ID, DATE);

  expect(day?.details.languages).toMatchObject([{ languageCode: 'english' }]);
});

it('returns no day when the body has only app_min_date', async () => {
  const { client } = createTestClient();

  const report = await client.fetchWishlist(APP_ID, DATE);

  expect(report).toMatchObject({ day: null, firstDate: '2020-01-01' });
});

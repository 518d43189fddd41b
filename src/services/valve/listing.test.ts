import { createTestClient } from '../../../test/valve/createTestClient';
import { APP_ID } from '../../../test/valve/ScriptedAccount';

function fetchListingFrom(body: unknown) {
  const { client, valve } = createTestClient();
  valve.setFault({ status: 200, body });
  return client.fetchListing(440);
}

it.each([
  [
    'paid',
    { releaseState: 'released', price: { currency: 'USD', priceCents: 1999 } },
  ],
  ['free', { isFree: true, price: null }],
  ['unreleased', { releaseState: 'coming_soon', isFree: false, price: null }],
  ['dlc', { isDlc: true }],
] as const)(
  'converts the listing of an app of kind=%s',
  async (kind, expectedListing) => {
    const { client, account } = createTestClient();
    account.setApp(APP_ID, { kind });

    expect(await client.fetchListing(APP_ID)).toMatchObject(expectedListing);
  },
);

it.each([
  ['the outer key', '999', 440],
  ['steam_appid', '440', 999],
])(
  'finds the entry when %s differs from the request',
  async (_field, outerKey, steamAppId) => {
    const data = { name: 'First Game', steam_appid: steamAppId };

    const listing = await fetchListingFrom({
      [outerKey]: { success: true, data },
    });

    expect(listing?.name).toBe('First Game');
  },
);

it.each([{ success: false }, { success: true, data: [] }])(
  'returns null for the entry %j',
  async entry => {
    expect(await fetchListingFrom({ 440: entry })).toBeNull();
  },
);

it('rejects a body without an entry for the app', async () => {
  await expect(fetchListingFrom({})).rejects.toHaveProperty(
    'code',
    'malformedResponse',
  );
});

import { createTestClient } from '../../../test/valve/createTestClient';
import { APP_ID } from '../../../test/valve/ScriptedAccount';

it.each(['paid', 'free'] as const)(
  'counts the reviews that the store page of a %s game counts',
  async kind => {
    const { client, account } = createTestClient();
    account.setApp(APP_ID, { kind });

    const reviews = await client.fetchReviews(APP_ID, kind === 'free');

    expect(reviews).toEqual({
      reviewScoreDesc: 'Very Positive',
      positive: 1060,
      negative: 120,
    });
  },
);

it('returns no reviews for an unknown app', async () => {
  const { client } = createTestClient();

  expect(await client.fetchReviews(999, false)).toBeNull();
});

it('returns the current player count', async () => {
  const { client } = createTestClient();

  expect(await client.fetchCurrentPlayers(APP_ID)).toBe(480);
});

it('converts the date of a news item from seconds', async () => {
  const { client } = createTestClient();

  const [item] = await client.fetchNews(APP_ID);

  expect(item?.publishedAt).toBe(Date.parse('2027-01-02T20:00:00Z'));
});

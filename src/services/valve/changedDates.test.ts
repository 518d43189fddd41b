import { createTestClient } from '../../../test/valve/createTestClient';

it('returns the dates of shared games once each, with hyphens', async () => {
  const { client, account } = createTestClient();
  account.setSales('2027-01-08', [{}]);

  const changedDates = await client.fetchChangedDates('0');

  expect(changedDates).toEqual({ dates: ['2027-01-08'], highWatermark: '2' });
});

it('keeps every digit of a 64-bit watermark when dates is absent', async () => {
  const { client, valve } = createTestClient();
  const response = { result_highwatermark: '18446744073709551615' };
  valve.setFault({ status: 200, body: { response } });

  const changedDates = await client.fetchChangedDates('0');

  expect(changedDates).toEqual({
    dates: [],
    highWatermark: '18446744073709551615',
  });
});

it('returns null for a key without sales access', async () => {
  const { client, account } = createTestClient();
  account.hasSalesAccess = false;

  expect(await client.fetchChangedDates('0')).toBeNull();
});

it('rejects dates that have no watermark', async () => {
  const { client, valve } = createTestClient();
  valve.setFault({
    status: 200,
    body: { response: { dates: ['2027/01/08'] } },
  });

  await expect(client.fetchChangedDates('0')).rejects.toHaveProperty(
    'code',
    'malformedResponse',
  );
});

import { createTestClient } from '../../../test/valve/createTestClient';
import { type Fault, FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import { HOUR_MS } from '../../config/durations';

it.each<[string, Fault]>([
  ['keyRejected', { status: 401, body: '' }],
  ['keyRejected', { status: 403, body: '' }],
  ['rateLimited', { status: 420, body: '' }],
  ['rateLimited', { status: 429, body: '' }],
  [
    'rateLimited',
    { status: 200, body: { response: {} }, headers: { 'x-eresult': '84' } },
  ],
  ['serverError', { status: 503, body: '' }],
  ['malformedResponse', { status: 302, body: '' }],
  ['malformedResponse', 'truncatedBody'],
  ['timeout', 'timeout'],
  ['offline', 'connectionError'],
])('rejects with %s when the partner host answers %j', async (code, fault) => {
  const { client, valve } = createTestClient();
  valve.setFault(fault);

  await expect(client.fetchChangedDates('0')).rejects.toHaveProperty(
    'code',
    code,
  );
});

it('rejects with hostRefused when a public host answers 403', async () => {
  const { client, valve } = createTestClient();
  valve.setFault(FAULT_RESPONSES.forbidden);

  await expect(client.fetchListing(APP_ID)).rejects.toHaveProperty(
    'code',
    'hostRefused',
  );
});

it.each([25, -25])(
  'rejects a Date header that differs by %d hours',
  async hourCount => {
    const { client, valve } = createTestClient();
    valve.serverTimeOffsetMs = hourCount * HOUR_MS;

    await expect(client.fetchChangedDates('0')).rejects.toHaveProperty(
      'code',
      'clockMismatch',
    );
  },
);

it('accepts a Date header that differs by 24 hours', async () => {
  const { client, valve } = createTestClient();
  valve.serverTimeOffsetMs = 24 * HOUR_MS;

  expect(await client.fetchChangedDates('0')).toEqual({
    dates: [],
    highWatermark: '1',
  });
});

it('detects a clock that changes after the first response', async () => {
  const { client, valve } = createTestClient();
  await client.fetchChangedDates('0');
  valve.serverTimeOffsetMs = -72 * HOUR_MS;

  await expect(
    client.fetchWishlist(APP_ID, '2027-01-09'),
  ).rejects.toHaveProperty('code', 'clockMismatch');
});

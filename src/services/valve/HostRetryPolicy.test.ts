import times from 'lodash/times';
import type { FakeValveAdapter } from '../../../test/FakeValveAdapter';
import { createTestClient } from '../../../test/valve/createTestClient';
import { type Fault, FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID } from '../../../test/valve/ScriptedAccount';
import type { ValveClient } from './types';

/** Seconds since the first request. */
function listSendTimes({ requests }: FakeValveAdapter): number[] {
  return requests.map(({ sentAt }) => (sentAt - requests[0]!.sentAt) / 1000);
}

async function sendRequests(client: ValveClient, count: number): Promise<void> {
  await Promise.allSettled(times(count, () => client.fetchChangedDates('0')));
}

it.each<[string, number[], Fault]>([
  ['a 429', [0, 2, 6, 14], FAULT_RESPONSES.rateLimited],
  ['a 500', [0, 2, 6, 14], FAULT_RESPONSES.serverError],
  ['the 20 s timeout', [0, 22, 46, 74], 'timeout'],
  ['a 403', [0], FAULT_RESPONSES.forbidden],
  ['an HTML body', [0], FAULT_RESPONSES.htmlBody],
])(
  'sends a request that ends in %s at %j s',
  async (_name, expectedTimes, fault) => {
    const { client, valve } = createTestClient();
    valve.setFault(fault);

    await sendRequests(client, 1);

    expect(listSendTimes(valve)).toEqual(expectedTimes);
  },
);

it('returns the result of a successful last retry', async () => {
  const { client, valve } = createTestClient();
  valve.getFault = () =>
    valve.requests.length <= 3 ? FAULT_RESPONSES.serverError : undefined;

  expect(await client.fetchCurrentPlayers(APP_ID)).toBe(480);
});

it('pauses other requests to the same host only, after a 429', async () => {
  const { client, valve, clock } = createTestClient();
  valve.getFault = () =>
    valve.requests.length === 1 ? FAULT_RESPONSES.rateLimited : undefined;
  const rateLimitedRequest = client.fetchChangedDates('0');
  await clock.waitForDelay(500);

  await Promise.all([
    rateLimitedRequest,
    client.fetchWishlist(APP_ID, '2027-01-09'),
    client.fetchNews(APP_ID),
  ]);

  expect(listSendTimes(valve)).toEqual([0, 0.5, 2, 2]);
  expect(valve.requests[1]?.method).toBe('GetNewsForApp');
});

it.each([
  ['a final 429', FAULT_RESPONSES.rateLimited, 1],
  ['four final failures in a row', FAULT_RESPONSES.serverError, 4],
])('stops sending to a host after %s', async (_name, fault, failureCount) => {
  const { client, valve } = createTestClient();
  valve.setFault(fault);
  await sendRequests(client, failureCount);
  valve.clearFault();
  valve.requests = [];

  await sendRequests(client, 1);
  await client.fetchNews(APP_ID);

  expect(valve.requests.map(({ method }) => method)).toEqual(['GetNewsForApp']);
});

it('resets the failure count after a success', async () => {
  const { client, valve } = createTestClient();
  valve.setFault(FAULT_RESPONSES.serverError, {
    method: 'GetChangedDatesForPartner',
  });
  await sendRequests(client, 3);
  await client.fetchWishlist(APP_ID, '2027-01-09');
  await sendRequests(client, 3);

  await client.fetchWishlist(APP_ID, '2027-01-08');

  expect(valve.listRequests('GetAppWishlistReporting')).toHaveLength(2);
});

it('sends no retry after an abort', async () => {
  const controller = new AbortController();
  const { client, valve, clock } = createTestClient(controller.signal);
  valve.setFault(FAULT_RESPONSES.serverError);
  const request = client.fetchChangedDates('0');
  await clock.waitForDelay(500);

  controller.abort();

  await expect(request).rejects.toHaveProperty('code', 'cancelled');
  expect(valve.requests).toHaveLength(1);
});

import { RETRY_DELAYS_MS } from '../../src/config/limits';
import { createValveClient } from '../../src/services/valve/createValveClient';
import type { ValveClient } from '../../src/services/valve/types';
import { API_KEY, TestPhone } from '../TestPhone';

interface TestClient extends Pick<TestPhone, 'account' | 'clock' | 'valve'> {
  client: ValveClient;
}

/** The real client on the fake Valve, without a store. */
export function createTestClient(signal?: AbortSignal): TestClient {
  const { account, clock, valve } = new TestPhone();
  const client = createValveClient(API_KEY, {
    httpAdapter: valve.sendRequest,
    clock,
    retryDelaysMs: RETRY_DELAYS_MS,
    signal,
  });
  return { account, clock, valve, client };
}

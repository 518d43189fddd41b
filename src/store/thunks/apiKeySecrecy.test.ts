import { inspect } from 'node:util';
import type { InternalAxiosRequestConfig } from 'axios';
import { PARTNER_ORIGIN } from '../../../test/FakeValveAdapter';
import { API_KEY, TestPhone } from '../../../test/TestPhone';
import { type Fault, FAULT_RESPONSES } from '../../../test/valve/faults';
import { APP_ID, OTHER_APP_ID } from '../../../test/valve/ScriptedAccount';
import { rootReducer } from '../rootReducer';
import { setAlertThreshold } from './alerts';
import { connectApiKey, retryStoredApiKey } from './apiKey';
import { lookUpGame } from './games';
import { startApp } from './startup';

/** Collects Redux actions and states, log arguments and requests to public hosts. */
function recordOutputs(phone: TestPhone): unknown[] {
  const outputs: unknown[] = [];
  phone.store.replaceReducer((state, action) => {
    const nextState = rootReducer(state, action);
    outputs.push(action, nextState);
    return nextState;
  });
  phone.services.httpAdapter = (config: InternalAxiosRequestConfig) => {
    if (!config.url?.startsWith(`${PARTNER_ORIGIN}/`)) {
      outputs.push(config);
    }
    return phone.valve.sendRequest(config);
  };
  for (const method of ['debug', 'info', 'log', 'warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => outputs.push(args));
  }
  return outputs;
}

async function connectAndCheck(phone: TestPhone): Promise<void> {
  phone.account.setApp(APP_ID, { firstWishlistDate: '2027-01-08' });
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  phone.account.setSales('2027-01-09', [{ grossUsd: 10 }]);
  await phone.dispatch(startApp());
  await phone.setPro(true);
  await phone.dispatch(connectApiKey(API_KEY));
  await phone.addGames([APP_ID]);
  await phone.dispatch(setAlertThreshold(APP_ID, 100));
  await phone.runCheck();
}

afterEach(() => jest.restoreAllMocks());

it.each<[string, Fault | undefined]>([
  ['no fault', undefined],
  ...Object.entries(FAULT_RESPONSES),
  ['truncatedBody', 'truncatedBody'],
  ['timeout', 'timeout'],
  ['connectionError', 'connectionError'],
  ['a body that echoes the key', { status: 200, body: API_KEY }],
])(
  'sends the key only to the keychain and the partner host with %s',
  async (_name, fault) => {
    const phone = new TestPhone();
    const outputs = recordOutputs(phone);
    await connectAndCheck(phone);
    phone.valve.getFault = () => fault;

    const results = await Promise.allSettled([
      phone.dispatch(connectApiKey(API_KEY)),
      phone.dispatch(retryStoredApiKey()),
      phone.dispatch(lookUpGame(OTHER_APP_ID)),
      phone.runCheck(),
    ]);
    await phone.waitUntilCheckFinishes();

    const { storage, widget, notifications } = phone.services;
    const text = inspect([outputs, results, storage, widget, notifications], {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
    });
    expect(text).toContain('data/replaceData');
    expect(text).toContain('GetNumberOfCurrentPlayers');
    expect(text.toUpperCase().includes(API_KEY)).toBe(false);
  },
);

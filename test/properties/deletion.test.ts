import fc from 'fast-check';
import { setAlertThreshold } from '../../src/store/thunks/alerts';
import { removeApiKey } from '../../src/store/thunks/apiKey';
import { deleteAllData } from '../../src/store/thunks/deleteAllData';
import { createConnectedPhone, type TestPhone } from '../TestPhone';
import { APP_ID } from '../valve/ScriptedAccount';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './getRunParameters';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

async function createPhone(): Promise<TestPhone> {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(setAlertThreshold(APP_ID, 100));
  phone.account.setApp(APP_ID, { firstWishlistDate: '2027-01-04' });
  phone.account.setSales('2027-01-09', [{ grossUsd: 10 }]);
  phone.account.setSales('2027-01-05', [{ grossUsd: 20 }]);
  phone.account.setWishlist('2027-01-09', [{ adds: 120 }]);
  return phone;
}

/** Calls `listener` at the start of each request and each storage write. */
function observeOperations(phone: TestPhone, listener: () => undefined): void {
  phone.valve.getFault = listener;
  phone.storage.beforeWrite = listener;
}

async function countCheckOperations(): Promise<number> {
  const phone = await createPhone();
  const listener = jest.fn();
  observeOperations(phone, listener);
  await phone.runCheck();
  return listener.mock.calls.length;
}

function waitForOperation(phone: TestPhone, index: number): Promise<void> {
  let operationCount = 0;
  return new Promise(resolve =>
    observeOperations(phone, () => {
      if (operationCount++ === index) {
        resolve();
      }
    }),
  );
}

it.each([
  ['deleteAllData', deleteAllData],
  ['removeApiKey', removeApiKey],
])(
  '%s at any point of a check leaves no report or key',
  async (_name, createThunk) => {
    const operationCount = await countCheckOperations();
    await fc.assert(
      fc.asyncProperty(
        fc.nat(operationCount - 1),
        fc.constantFrom(0, 100),
        async (operationIndex, latencyMs) => {
          const phone = await createPhone();
          phone.valve.latencyMs = latencyMs;
          const operation = waitForOperation(phone, operationIndex);
          const check = phone.runCheck();
          await operation;

          await Promise.all([phone.dispatch(createThunk()), check]);

          const { keychain, notifications, widget } = phone.services;
          expect(keychain.apiKey).toBeNull();
          expect(phone.listReportKeys()).toEqual([]);
          expect(phone.data.dailyTotals).toEqual({});
          expect(phone.data.dimensionLabels).toEqual({
            countries: {},
            packages: {},
          });
          expect(notifications.deliveredAlerts).toEqual([]);
          expect(widget.snapshot?.games.filter(game => game.figures)).toEqual(
            [],
          );
        },
      ),
      getRunParameters(60),
    );
  },
);

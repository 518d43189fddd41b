import range from 'lodash/range';
import { API_KEY, TestPhone } from '../../test/TestPhone';
import { FAULT_RESPONSES } from '../../test/valve/faults';
import {
  APP_ID,
  OTHER_APP_ID,
  ScriptedAccount,
} from '../../test/valve/ScriptedAccount';
import { FileStorage } from './FileStorage';
import type { LiveCheckOptions } from './parseOptions';
import { runLiveCheck } from './runLiveCheck';

const OTHER_API_KEY = 'E5'.repeat(16);
const SALES_ROW = '2027-01-09,440,First Game,10.00,0.00,0.00,10.00,1,0,0,0';

/** Its runs share one storage, as with `--state-file`. */
function createCommand() {
  const { account, valve, clock } = new TestPhone();
  const storage = new FileStorage(undefined);
  account.setSales('2027-01-09', [{ grossUsd: 10 }]);

  async function runCommand(options: Partial<LiveCheckOptions> = {}) {
    const messages: string[] = [];
    valve.requests = [];
    const { csvText, exitCode } = await runLiveCheck(
      {
        apiKey: API_KEY,
        appIds: [APP_ID],
        report: 'sales',
        dayCount: 1,
        ...options,
      },
      {
        httpAdapter: valve.sendRequest,
        storage,
        clock,
        printMessage: message => messages.push(message),
      },
    );
    return {
      exitCode,
      rows: csvText.split('\r\n').slice(1, -1),
      stderr: messages.join('\n'),
    };
  }

  return { account, valve, runCommand };
}

it('prints the reported wishlist days within --days', async () => {
  const { account, runCommand } = createCommand();
  account.setWishlist('2027-01-08', [{ adds: 12, deletes: 2 }]);

  const result = await runCommand({ report: 'wishlist', dayCount: 3 });

  expect(result).toMatchObject({
    exitCode: 0,
    rows: [
      '2027-01-08,440,First Game,12,2,0,0,10',
      '2027-01-07,440,First Game,0,0,0,0,0',
    ],
  });
});

it('exits with 2 and prints the loaded days after a partial check', async () => {
  const { account, valve, runCommand } = createCommand();
  account.setSales('2027-01-07', [{ grossUsd: 5 }]);
  valve.setFault(FAULT_RESPONSES.serverError, {
    params: { date: '2027-01-07' },
  });

  const result = await runCommand({ dayCount: 3 });

  expect(result).toEqual({
    exitCode: 2,
    rows: [SALES_ROW],
    stderr: expect.stringContaining('1 sales day didn’t load'),
  });
});

it('exits with 1 and prints the other games for a refused App ID', async () => {
  const { runCommand } = createCommand();

  const result = await runCommand({ appIds: [999, APP_ID] });

  expect(result).toEqual({
    exitCode: 1,
    rows: [SALES_ROW],
    stderr: expect.stringContaining('App 999: Not in this partner account'),
  });
});

it('exits with 1 and prints the stored days after a 403', async () => {
  const { valve, runCommand } = createCommand();
  await runCommand();
  valve.setFault(FAULT_RESPONSES.forbidden);

  const result = await runCommand();

  expect(result).toEqual({
    exitCode: 1,
    rows: [SALES_ROW],
    stderr: expect.stringContaining('Valve rejected this key'),
  });
});

it('sends one partner request with a rejected key and several new games', async () => {
  const { valve, runCommand } = createCommand();

  await runCommand({ apiKey: OTHER_API_KEY, appIds: range(1, 13) });

  expect(valve.partnerRequests).toHaveLength(1);
});

it('tries a key again that an earlier run found rejected', async () => {
  const { valve, runCommand } = createCommand();
  valve.setFault(FAULT_RESPONSES.forbidden);
  await runCommand();
  valve.clearFault();

  expect(await runCommand()).toMatchObject({ exitCode: 0, rows: [SALES_ROW] });
});

it.each([
  ['a mistyped key', { apiKey: OTHER_API_KEY }],
  ['another game', { appIds: [OTHER_APP_ID] }],
])('keeps the stored reports after a run with %s', async (_name, options) => {
  const { valve, runCommand } = createCommand();
  await runCommand();
  await runCommand(options);

  const { rows } = await runCommand();

  expect(rows).toEqual([SALES_ROW]);
  expect(valve.listRequests('GetDetailedSales')).toEqual([]);
});

it('exits with 0 for the key and the game of another account', async () => {
  const { valve, runCommand } = createCommand();
  await runCommand();
  const otherAccount = new ScriptedAccount();
  otherAccount.removeApp(APP_ID);
  valve.accounts.set(OTHER_API_KEY, otherAccount);

  const { exitCode } = await runCommand({
    apiKey: OTHER_API_KEY,
    appIds: [OTHER_APP_ID],
  });

  expect(exitCode).toBe(0);
});

it('accepts a new game when earlier runs have stored 50', async () => {
  const { account, runCommand } = createCommand();
  const appIds = range(1, 51);
  appIds.forEach(appId =>
    account.setApp(appId, { firstWishlistDate: '2027-01-09' }),
  );
  await runCommand({ appIds });

  expect(await runCommand()).toMatchObject({ exitCode: 0, rows: [SALES_ROW] });
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { getReportDate } from '../../src/domain/reportDates';
import { timerClock } from '../../src/services/timerClock';
import { FakeValveAdapter } from '../../test/FakeValveAdapter';
import { API_KEY } from '../../test/TestPhone';
import { ScriptedAccount } from '../../test/valve/ScriptedAccount';
import {
  type LoopbackServer,
  startLoopbackServer,
} from '../../test/valve/startLoopbackServer';

// The command runs in its own process, on the system clock.
const SALES_DATE = getReportDate(Date.now(), 'sales');
const SALES_ROW = `${SALES_DATE},440,First Game,10.00,0.00,0.00,10.00,1,0,0,0\r\n`;

let valve: FakeValveAdapter;
let server: LoopbackServer;
let directory: string;

beforeEach(async () => {
  const account = new ScriptedAccount();
  account.setSales(SALES_DATE, [{ grossUsd: 10 }]);
  valve = new FakeValveAdapter(timerClock);
  valve.accounts.set(API_KEY, account);
  server = await startLoopbackServer(valve);
  directory = mkdtempSync(join(tmpdir(), 'launchtally-'));
});

afterEach(async () => {
  await server.stopServer();
  rmSync(directory, { recursive: true });
});

function startCommand(args: string[]) {
  const commonArgs = [
    '--app-id=440',
    '--report=sales',
    `--origin=${server.origin}`,
  ];
  return spawn(
    'npm',
    ['run', '-s', 'check:live', '--', ...commonArgs, ...args],
    {
      env: { ...process.env, STEAM_FINANCIAL_KEY: API_KEY },
    },
  );
}

async function runCommand(args: string[] = []) {
  const child = startCommand(args);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

it('prints the CSV to stdout and the summary to stderr over HTTP', async () => {
  const { stdout, stderr, exitCode } = await runCommand();

  expect(stdout).toContain(`key_activations\r\n${SALES_ROW}`);
  expect(stderr).toContain('Check ok. Loaded 1 sales day, 90 wishlist days');
  expect(exitCode).toBe(0);
});

it('continues from a state file', async () => {
  const stateFile = join(directory, 'state.json');
  await runCommand(['--state-file', stateFile]);
  valve.requests = [];

  const { stdout } = await runCommand(['--state-file', stateFile]);

  expect(stdout).toContain(SALES_ROW);
  expect(valve.listRequests('GetDetailedSales')).toEqual([]);
});

it('writes a state file that does not contain the key', async () => {
  const stateFile = join(directory, 'state.json');
  await runCommand(['--state-file', stateFile]);

  expect(readFileSync(stateFile, 'utf8')).not.toContain(API_KEY);
});

it('prints the usage and exits with 1 for a bad argument', async () => {
  expect(await runCommand(['--days=0'])).toEqual({
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
    exitCode: 1,
  });
});

it('exits with 0 when the reader closes stdout', async () => {
  const child = startCommand([]);

  child.stdout.destroy();

  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});

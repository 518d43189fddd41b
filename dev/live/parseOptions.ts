import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import uniq from 'lodash/uniq';
import { PRO_GAME_LIMIT, RETENTION_DAY_COUNT } from '../../src/config/limits';
import { parseApiKey } from '../../src/domain/input/parseApiKey';
import { parseAppId } from '../../src/domain/input/parseAppId';
import type { ReportKind } from '../../src/domain/types';

export const USAGE =
  'Usage: STEAM_FINANCIAL_KEY=… npm run -s check:live -- --app-id 440 [--app-id …] ' +
  '--report sales|wishlist [--days 90] [--state-file FILE] [--origin http://127.0.0.1:PORT]';

/** Captures the port. */
const LOOPBACK_ORIGIN =
  /^https?:\/\/(?:127(?:\.\d{1,3}){3}|localhost|\[::1\])(?::(\d+))?\/?$/;
const MAX_PORT = 65_535;

export interface LiveCheckOptions {
  apiKey: string;
  appIds: number[];
  report: ReportKind;
  dayCount: number;
  stateFile?: string;
  origin?: string;
}

// No message quotes an option's value, because a misplaced key would be printed.

function parseAppIds(inputs: string[] = []): number[] {
  const appIds = inputs.map(parseAppId).filter(appId => appId !== null);
  if (appIds.length === 0 || appIds.length < inputs.length) {
    throw new Error(
      '--app-id is required, and must be an App ID or a Steam link',
    );
  }
  const uniqueAppIds = uniq(appIds);
  if (uniqueAppIds.length > PRO_GAME_LIMIT) {
    throw new Error(`--app-id may name at most ${PRO_GAME_LIMIT} games`);
  }
  return uniqueAppIds;
}

function parseOrigin(input: string): string {
  const origin = input.trim();
  const match = LOOPBACK_ORIGIN.exec(origin);
  if (!match || Number(match[1] ?? 0) > MAX_PORT) {
    throw new Error(
      '--origin must be a loopback origin, such as http://127.0.0.1:8080',
    );
  }
  return origin;
}

export function parseOptions(
  args: string[],
  environment: NodeJS.ProcessEnv,
): LiveCheckOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'app-id': { type: 'string', multiple: true },
      report: { type: 'string' },
      days: { type: 'string', default: String(RETENTION_DAY_COUNT) },
      'state-file': { type: 'string' },
      origin: { type: 'string' },
    },
  });
  if (positionals.length > 0) {
    throw new Error(
      'Every value must follow an option; repeat --app-id for each game',
    );
  }
  const apiKey = parseApiKey(environment.STEAM_FINANCIAL_KEY ?? '');
  if (apiKey === null) {
    throw new Error('STEAM_FINANCIAL_KEY must hold 32 hexadecimal characters');
  }
  const report = values.report?.trim().toLowerCase();
  if (report !== 'sales' && report !== 'wishlist') {
    throw new Error('--report must be sales or wishlist');
  }
  const dayCount = Number(values.days);
  if (
    !Number.isInteger(dayCount) ||
    dayCount < 1 ||
    dayCount > RETENTION_DAY_COUNT
  ) {
    throw new Error(
      `--days must be an integer from 1 to ${RETENTION_DAY_COUNT}`,
    );
  }
  const { origin, 'state-file': stateFile } = values;
  return {
    apiKey,
    report,
    dayCount,
    appIds: parseAppIds(values['app-id']),
    // npm runs a script in the project root, and INIT_CWD is the caller's directory.
    stateFile: stateFile && resolve(environment.INIT_CWD ?? '', stateFile),
    origin: origin === undefined ? undefined : parseOrigin(origin),
  };
}

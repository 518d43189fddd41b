import type { AxiosAdapter } from 'axios';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import pLimit from 'p-limit';
import {
  MAX_CONCURRENT_REQUEST_COUNT,
  PRO_GAME_LIMIT,
} from '../../src/config/limits';
import { getErrorCode } from '../../src/domain/AppError';
import { getRangeEndingOn } from '../../src/domain/reportDates';
import type { CheckStatus } from '../../src/domain/types';
import type { Clock } from '../../src/services/types';
import type { GameCandidate } from '../../src/services/valve/fetchGameCandidate';
import { createStore } from '../../src/store/createStore';
import {
  selectDailyTotals,
  selectGame,
  selectGames,
  selectReportDates,
  selectSettings,
} from '../../src/store/selectors';
import { connectApiKey, storeApiKey } from '../../src/store/thunks/apiKey';
import { refreshEntitlement } from '../../src/store/thunks/billing';
import { runCheck } from '../../src/store/thunks/check';
import { addGames, lookUpGame, removeGame } from '../../src/store/thunks/games';
import { createCsv } from '../../src/store/thunks/reports';
import { startApp } from '../../src/store/thunks/startup';
import type { AppStore } from '../../src/store/types';
import {
  describeCheckFailure,
  describeStoredCounts,
} from '../../src/utils/describeCheckRun';
import { OUTSIDE_ACCOUNT_MESSAGE } from '../../src/utils/describeCoverage';
import { describeError, ERROR_MESSAGES } from '../../src/utils/errorMessages';
import { createFakeServices } from '../createFakeServices';
import type { FileStorage } from './FileStorage';
import type { LiveCheckOptions } from './parseOptions';

interface LiveCheckEnvironment {
  httpAdapter: AxiosAdapter;
  storage: FileStorage;
  clock: Clock;
  printMessage(message: string): void;
}

interface LiveCheckResult {
  csvText: string;
  exitCode: number;
}

const EXIT_CODES: Record<CheckStatus, number> = {
  ok: 0,
  partial: 2,
  failed: 1,
  running: 1,
};

/** Null when the key cannot read the game. */
async function lookUpReadableGame(
  store: AppStore,
  appId: number,
): Promise<GameCandidate | null> {
  try {
    return await store.dispatch(lookUpGame(appId));
  } catch (error) {
    if (getErrorCode(error) === 'notInAccount') {
      return null;
    }
    throw error;
  }
}

/** Keeps at most `keptGameCount` of the games that only earlier runs named. */
async function removeOtherGames(
  store: AppStore,
  appIds: number[],
  keptGameCount: number,
): Promise<void> {
  const otherGames = selectGames(store.getState()).filter(
    game => !appIds.includes(game.appId),
  );
  await Promise.all(
    otherGames
      .slice(keptGameCount)
      .map(game => store.dispatch(removeGame(game.appId))),
  );
}

async function addMissingGames(
  store: AppStore,
  appIds: number[],
): Promise<void> {
  const missingAppIds = difference(
    appIds,
    selectGames(store.getState()).map(game => game.appId),
  );
  const queue = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  const candidates: (GameCandidate | null)[] = [];
  // One lookup precedes the rest, because Valve penalizes every 403 of a wrong key.
  for (const batch of [missingAppIds.slice(0, 1), missingAppIds.slice(1)]) {
    const batchCandidates = await queue
      .map(batch, appId => lookUpReadableGame(store, appId))
      .finally(queue.clearQueue);
    candidates.push(...batchCandidates);
  }
  await store.dispatch(addGames(compact(candidates)));
}

async function checkGames(
  store: AppStore,
  { appIds }: LiveCheckOptions,
  { printMessage }: LiveCheckEnvironment,
): Promise<CheckStatus> {
  await addMissingGames(store, appIds);
  const run = await store.dispatch(runCheck());
  const state = store.getState();
  if (run) {
    printMessage(`Check ${run.status}. ${describeStoredCounts(run)}`);
    run.failures.map(describeCheckFailure).forEach(printMessage);
  }
  if (run?.status === 'failed' && run.error) {
    printMessage(ERROR_MESSAGES[run.error]);
  }
  if (!selectSettings(state).hasSalesAccess) {
    printMessage(ERROR_MESSAGES.noSalesAccess);
  }
  const refusedAppIds = appIds.filter(
    appId =>
      !selectGame(state, appId) ||
      selectDailyTotals(state, appId).isOutsideAccount,
  );
  refusedAppIds.forEach(appId =>
    printMessage(`App ${appId}: ${OUTSIDE_ACCOUNT_MESSAGE}`),
  );
  return run && refusedAppIds.length === 0 ? run.status : 'failed';
}

async function createDailyCsv(
  store: AppStore,
  { appIds, report, dayCount }: LiveCheckOptions,
): Promise<string> {
  const state = store.getState();
  const chunks = await store.dispatch(
    createCsv({
      type: report === 'sales' ? 'salesByDay' : 'wishlistByDay',
      games: compact(appIds.map(appId => selectGame(state, appId))),
      range: getRangeEndingOn(selectReportDates(state)[report], dayCount),
    }),
  );
  return chunks.join('');
}

/** Runs the app's own thunks as a Pro user. */
export async function runLiveCheck(
  options: LiveCheckOptions,
  environment: LiveCheckEnvironment,
): Promise<LiveCheckResult> {
  const { httpAdapter, storage, clock, printMessage } = environment;
  const services = { ...createFakeServices(clock), httpAdapter, storage };
  const isKnownKey = storage.belongsToKey(options.apiKey);
  services.keychain.apiKey = isKnownKey ? options.apiKey : null;
  services.billing.grantSubscription();
  const store = createStore(services);
  await store.dispatch(startApp());
  const { errorCode } = store.getState().startup;
  if (errorCode) {
    throw new Error(ERROR_MESSAGES[errorCode]);
  }
  await store.dispatch(refreshEntitlement());

  let status: CheckStatus = 'failed';
  try {
    // Another key deletes the stored reports, so a mistyped one is refused first.
    const replacesKey =
      !isKnownKey && selectSettings(store.getState()).keyPresent;
    await store.dispatch(
      replacesKey ? connectApiKey(options.apiKey) : storeApiKey(options.apiKey),
    );
    storage.assignKey(options.apiKey);
    // Another key may be unable to read the games of earlier runs.
    await removeOtherGames(
      store,
      options.appIds,
      replacesKey ? 0 : PRO_GAME_LIMIT - options.appIds.length,
    );
    status = await checkGames(store, options, environment);
  } catch (error) {
    printMessage(describeError(error));
  }
  return {
    csvText: await createDailyCsv(store, options),
    exitCode: EXIT_CODES[status],
  };
}

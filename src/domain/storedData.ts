import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { EMPTY_LABELS } from './dimensionLabels';
import { addPrunedDaysToGoal } from './goalProgress';
import { FREE_ENTITLEMENT, listActiveGames } from './plan';
import { pruneDailyTotals } from './pruning';
import { EMPTY_DAILY_TOTALS } from './reportDays';
import type {
  CheckRun,
  DailyTotals,
  DimensionLabels,
  Entitlement,
  Game,
  GameEvent,
  Goal,
  ReportDates,
  Settings,
  StoreSnapshot,
} from './types';
import { applyEnteredBalance } from './wishlistBalance';

/** Everything that is stored and read at start. Report rows are read on demand. */
export interface StoredData {
  settings: Settings;
  entitlement: Entitlement;
  games: Game[];
  events: GameEvent[];
  goals: Goal[];
  /** Newest first. */
  checkRuns: CheckRun[];
  dimensionLabels: DimensionLabels;
  /** Keyed by App ID, as is `storeSnapshots`. */
  dailyTotals: Record<number, DailyTotals>;
  storeSnapshots: Record<number, StoreSnapshot>;
}

export const EMPTY_STORED_DATA: StoredData = {
  settings: {
    previewMode: false,
    backgroundEnabled: false,
    pushToken: null,
    keyPresent: false,
    isKeyRejected: false,
    hasSalesAccess: true,
    lastCheckedAt: null,
    lastBackgroundCheckAt: null,
  },
  entitlement: FREE_ENTITLEMENT,
  games: [],
  events: [],
  goals: [],
  checkRuns: [],
  dimensionLabels: EMPTY_LABELS,
  dailyTotals: {},
  storeSnapshots: {},
};

export function getDailyTotals(data: StoredData, appId: number): DailyTotals {
  return data.dailyTotals[appId] ?? EMPTY_DAILY_TOTALS;
}

export function listActiveAppIds(data: StoredData): number[] {
  return listActiveGames(data.games, data.entitlement).map(game => game.appId);
}

export function updateSettings(
  data: StoredData,
  changes: Partial<Settings>,
): StoredData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function markKeyRejected(data: StoredData): StoredData {
  return updateSettings(data, {
    isKeyRejected: true,
    backgroundEnabled: false,
  });
}

/** A process exit or a failed write leaves a run with the status `running`. */
export function failInterruptedRun(run: CheckRun): CheckRun {
  return run.status === 'running'
    ? { ...run, status: 'failed', error: 'interrupted' }
    : run;
}

export function updateGame(
  data: StoredData,
  appId: number,
  changes: Partial<Game>,
): StoredData {
  return {
    ...data,
    games: data.games.map(game =>
      game.appId === appId ? { ...game, ...changes } : game,
    ),
  };
}

export function updateDailyTotals(
  data: StoredData,
  appIds: number[],
  transformTotals: (totals: DailyTotals, appId: number) => DailyTotals,
): StoredData {
  const dailyTotals = { ...data.dailyTotals };
  for (const appId of appIds) {
    dailyTotals[appId] = transformTotals(getDailyTotals(data, appId), appId);
  }
  return { ...data, dailyTotals };
}

/** Moves the days outside retention into the goals' subtotals. Idempotent. */
export function pruneStoredData(
  data: StoredData,
  today: ReportDates,
): StoredData {
  const games = new Map(
    data.games.map(({ appId }) => [appId, getDailyTotals(data, appId)]),
  );
  return {
    ...data,
    goals: data.goals.map(goal => addPrunedDaysToGoal(goal, games, today)),
    dailyTotals: mapValues(data.dailyTotals, totals =>
      pruneDailyTotals(totals, today),
    ),
  };
}

/** Deletes what belongs to one partner account. Games, events and goals stay. */
export function deleteReports(data: StoredData): StoredData {
  return {
    ...updateSettings(data, {
      isKeyRejected: false,
      hasSalesAccess: true,
      lastCheckedAt: null,
    }),
    checkRuns: [],
    dimensionLabels: EMPTY_LABELS,
    dailyTotals: {},
    storeSnapshots: {},
  };
}

/**
 * Like `deleteReports`, but keeps what the next key cannot fetch: the goals'
 * expired days and the wishlist balances that the user entered.
 */
export function deleteReportsForNewKey(
  previous: StoredData,
  today: ReportDates,
): StoredData {
  const data = pruneStoredData(previous, today);
  const dailyTotals: StoredData['dailyTotals'] = {};
  for (const { appId } of data.games) {
    const checkpoint = getDailyTotals(data, appId).wishlist.balanceCheckpoint;
    if (checkpoint?.source === 'user') {
      dailyTotals[appId] = applyEnteredBalance(
        EMPTY_DAILY_TOTALS,
        checkpoint.balance,
        checkpoint.throughDate,
      );
    }
  }
  return { ...deleteReports(data), dailyTotals };
}

export function deleteGame(data: StoredData, appId: number): StoredData {
  return {
    ...data,
    games: data.games.filter(game => game.appId !== appId),
    events: data.events.filter(event => event.appId !== appId),
    goals: data.goals
      .filter(goal => goal.appId !== appId)
      .map(goal => ({
        ...goal,
        prunedSubtotals: omit(goal.prunedSubtotals, appId),
      })),
    dailyTotals: omit(data.dailyTotals, appId),
    storeSnapshots: omit(data.storeSnapshots, appId),
  };
}

import { createSelector } from '@reduxjs/toolkit';
import {
  getPlanLimits,
  listActiveGames,
  type PlanLimits,
  sortGames,
} from '../../domain/plan';
import { EMPTY_DAILY_TOTALS } from '../../domain/reportDays';
import { getDailyTotals } from '../../domain/storedData';
import type {
  DailyTotals,
  Entitlement,
  Game,
  GameEvent,
  IsoDate,
  ReportDates,
  Settings,
  StoreSnapshot,
  Timestamp,
  TotalsByAppId,
} from '../../domain/types';
import type { RootState } from '../types';

const EMPTY_STORE_SNAPSHOT: StoreSnapshot = {};

export const selectSettings = (state: RootState): Settings =>
  state.data.settings;

export const selectEntitlement = (state: RootState): Entitlement =>
  state.data.entitlement;

export const selectPlanLimits = (state: RootState): PlanLimits =>
  getPlanLimits(state.data.entitlement);

export const selectHasProFeatures = (state: RootState): boolean =>
  selectPlanLimits(state).hasProFeatures;

export const selectReportDates = (state: RootState): ReportDates =>
  state.device.reportDates;

export const selectCurrentTime = (state: RootState): Timestamp =>
  state.device.currentTime;

export const selectLocalDate = (state: RootState): IsoDate =>
  state.device.localDate;

export const selectIsOffline = (state: RootState): boolean =>
  state.device.isOffline;

export const selectIsChecking = (state: RootState): boolean =>
  state.check.progress !== null;

export const selectEvents = (state: RootState): GameEvent[] =>
  state.data.events;

export const selectGames = createSelector(
  [(state: RootState) => state.data.games],
  sortGames,
);

export const selectGameCount = (state: RootState): number =>
  state.data.games.length;

export const selectActiveGames = createSelector(
  [selectGames, selectEntitlement],
  listActiveGames,
);

export const selectGame = (
  state: RootState,
  appId: number | null,
): Game | undefined => state.data.games.find(game => game.appId === appId);

export const selectIsReadOnly = (state: RootState, appId: number): boolean =>
  !selectActiveGames(state).some(game => game.appId === appId);

export const selectDailyTotals = (
  state: RootState,
  appId: number,
): DailyTotals => getDailyTotals(state.data, appId);

export const selectStoreSnapshot = (
  state: RootState,
  appId: number,
): StoreSnapshot => state.data.storeSnapshots[appId] ?? EMPTY_STORE_SNAPSHOT;

/** The games in every total: active, and readable with the key. */
export const selectCountedTotals = createSelector(
  [selectActiveGames, (state: RootState) => state.data.dailyTotals],
  (games, dailyTotals): TotalsByAppId =>
    new Map(
      games
        .filter(({ appId }) => !dailyTotals[appId]?.isOutsideAccount)
        .map(({ appId }) => [appId, dailyTotals[appId] ?? EMPTY_DAILY_TOTALS]),
    ),
);

/** False until the user connects a key, and again after Delete all data. */
export const selectIsSetUp = ({ data }: RootState): boolean =>
  data.settings.keyPresent || data.games.length > 0;

export const selectHasValidKey = ({ data }: RootState): boolean =>
  data.settings.keyPresent && !data.settings.isKeyRejected;

/** Valve penalizes requests that end in 403, so a rejected key blocks checks. */
export const selectCanCheck = (state: RootState): boolean =>
  selectHasValidKey(state) &&
  !selectIsOffline(state) &&
  selectGameCount(state) > 0;

export const selectNeedsBackgroundChecks = (state: RootState): boolean =>
  selectHasProFeatures(state) && selectSettings(state).backgroundEnabled;

import { AppError, getErrorCode } from '../../domain/AppError';
import { getPlanLimits, sortGames } from '../../domain/plan';
import {
  deleteGame,
  markKeyRejected,
  type StoredData,
  updateGame,
} from '../../domain/storedData';
import type { Timestamp } from '../../domain/types';
import {
  fetchGameCandidate,
  type GameCandidate,
} from '../../services/valve/fetchGameCandidate';
import { selectIsOffline, selectSettings } from '../selectors';
import type { AppThunk } from '../types';
import { updateGamesOrPlan } from './updateGamesOrPlan';

function assertCanAddGame(
  { games, entitlement }: StoredData,
  appId: number,
): void {
  if (games.some(game => game.appId === appId)) {
    throw new AppError('duplicateGame', `appId=${appId} is already tracked`);
  }
  const { gameLimit, hasProFeatures } = getPlanLimits(entitlement);
  if (games.length >= gameLimit) {
    throw new AppError(
      hasProFeatures ? 'gameLimit' : 'proRequired',
      `Game count has reached gameLimit=${gameLimit}`,
    );
  }
}

function appendGame(
  data: StoredData,
  { appId, name, listing }: GameCandidate,
  addedAt: Timestamp,
): StoredData {
  assertCanAddGame(data, appId);
  const sortOrder = Math.max(-1, ...data.games.map(game => game.sortOrder)) + 1;
  return {
    ...data,
    games: [
      ...data.games,
      {
        appId,
        name,
        addedAt,
        sortOrder,
        alertThreshold: null,
        lastAlertedGmtDate: null,
      },
    ],
    storeSnapshots: { ...data.storeSnapshots, [appId]: { listing } },
  };
}

/** Proves access with one wishlist request, and reads the store name. */
export const lookUpGame =
  (appId: number, signal?: AbortSignal): AppThunk<GameCandidate> =>
  async (_dispatch, getState, { services, database }) => {
    assertCanAddGame(database.getData(), appId);
    if (selectIsOffline(getState())) {
      throw new AppError(
        'offline',
        `Cannot look up appId=${appId} while offline`,
      );
    }
    if (selectSettings(getState()).isKeyRejected) {
      throw new AppError(
        'keyRejected',
        `Cannot look up appId=${appId} with a rejected key`,
      );
    }
    try {
      return await fetchGameCandidate(services, appId, signal);
    } catch (error) {
      if (getErrorCode(error) === 'keyRejected') {
        await database.updateData(markKeyRejected);
      }
      throw error;
    }
  };

/** Stores all of the games or none, and starts a check. */
export const addGames =
  (candidates: GameCandidate[]): AppThunk =>
  (dispatch, _getState, { services }) => {
    const addedAt = services.clock.getTime();
    return dispatch(
      updateGamesOrPlan(data =>
        candidates.reduce(
          (next, candidate) => appendGame(next, candidate, addedAt),
          data,
        ),
      ),
    );
  };

export const removeGame =
  (appId: number): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await dispatch(updateGamesOrPlan(data => deleteGame(data, appId)));
    await database.removeObsoleteValues();
  };

export const renameGame = (appId: number, name: string): AppThunk =>
  updateGamesOrPlan(data => updateGame(data, appId, { name }));

export const moveGame = (appId: number, targetIndex: number): AppThunk =>
  updateGamesOrPlan(data => {
    const games = sortGames(data.games).filter(game => game.appId !== appId);
    games.splice(
      targetIndex,
      0,
      ...data.games.filter(game => game.appId === appId),
    );
    return {
      ...data,
      games: games.map((game, sortOrder) =>
        game.sortOrder === sortOrder ? game : { ...game, sortOrder },
      ),
    };
  });

import { useCallback, useState } from 'react';
import type { ErrorCode } from '../../domain/AppError';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import type { GameCandidate } from '../../services/valve/fetchGameCandidate';
import { useAppDispatch } from '../../store/hooks';
import { lookUpGame } from '../../store/thunks/games';

/** Valve is not asked about each partial App ID while the user types. */
const LOOKUP_DEBOUNCE_MS = 600;

interface GameLookup {
  candidate: GameCandidate | null;
  isLoading: boolean;
  errorCode: ErrorCode | null;
  /** Returns the lookup that typing started, or starts one at once. */
  requestCandidate(appId: number): Promise<GameCandidate>;
}

export function useGameLookup(typedAppId: number | null): GameLookup {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const getUnmountSignal = useUnmountSignal();
  const [lookups] = useState(() => new Map<number, Promise<GameCandidate>>());

  const requestCandidate = useCallback(
    (appId: number) => {
      const lookup =
        lookups.get(appId) ?? dispatch(lookUpGame(appId, getUnmountSignal()));
      lookups.set(appId, lookup);
      lookup.catch(() => lookups.delete(appId));
      return lookup;
    },
    [dispatch, lookups, getUnmountSignal],
  );

  const { value, isLoading, errorCode } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => {
        if (typedAppId === null) {
          return null;
        }
        await clock.waitForDelay(LOOKUP_DEBOUNCE_MS, signal);
        return signal.aborted ? null : requestCandidate(typedAppId);
      },
      [typedAppId, clock, requestCandidate],
    ),
  );

  return {
    candidate: isLoading ? null : value,
    isLoading: isLoading && typedAppId !== null,
    errorCode,
    requestCandidate,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { type ErrorCode, getErrorCode } from '../domain/AppError';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

interface AsyncValue<Value> {
  /** The latest loaded value, which is kept while the next one loads. */
  value: Value | null;
  errorCode: ErrorCode | null;
  isLoading: boolean;
  reloadValue(): void;
}

interface LoadResult<Value> {
  loadValue: Loader<Value>;
  attemptIndex: number;
  value: Value | null;
  errorCode: ErrorCode | null;
}

/** Calls `loadValue` whenever its identity changes, and aborts the previous call. */
export function useAsyncValue<Value>(
  loadValue: Loader<Value>,
): AsyncValue<Value> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<LoadResult<Value> | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    function storeResult(
      value: Value | null,
      errorCode: ErrorCode | null,
    ): void {
      if (!controller.signal.aborted) {
        setResult({ loadValue, attemptIndex, value, errorCode });
      }
    }
    loadValue(controller.signal).then(
      value => storeResult(value, null),
      error => storeResult(null, getErrorCode(error)),
    );
    return () => controller.abort();
  }, [loadValue, attemptIndex]);

  const isCurrent =
    result?.loadValue === loadValue && result.attemptIndex === attemptIndex;
  return {
    value: result?.value ?? null,
    errorCode: isCurrent ? result.errorCode : null,
    isLoading: !isCurrent,
    reloadValue: useCallback(() => setAttemptIndex(index => index + 1), []),
  };
}

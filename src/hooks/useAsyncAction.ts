import { useRef, useState } from 'react';
import { type ErrorCode, getErrorCode } from '../domain/AppError';

interface AsyncAction {
  isRunning: boolean;
  errorCode: ErrorCode | null;
  clearError(): void;
  /** Ignores a call while another is running. Never rejects. */
  runAction(performAction: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // Two presses can arrive before the state has been rendered.
  const isRunningRef = useRef(false);

  async function runAction(
    performAction: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    try {
      await performAction();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {
    isRunning,
    errorCode,
    runAction,
    clearError: () => setErrorCode(null),
  };
}

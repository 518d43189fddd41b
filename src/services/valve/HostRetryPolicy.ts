import { MAX_CONSECUTIVE_FAILURE_COUNT } from '../../config/limits';
import { AppError, type ErrorCode } from '../../domain/AppError';
import type { Clock } from '../types';

const RETRYABLE_CODES: ErrorCode[] = [
  'rateLimited',
  'serverError',
  'timeout',
  'offline',
];

/** After one of these, a further request would fail too and could be penalized. */
const HOST_STOPPING_CODES: ErrorCode[] = [
  'rateLimited',
  'keyRejected',
  'hostRefused',
  'clockMismatch',
];

export interface RetryOptions {
  clock: Clock;
  retryDelaysMs: number[];
  signal?: AbortSignal;
}

/** Retries, pauses and stops all requests to one host together. */
export class HostRetryPolicy {
  private readonly rateLimitPauses = new Set<Promise<void>>();
  private consecutiveFailureCount = 0;
  private stopError: AppError | null = null;

  constructor(private readonly options: RetryOptions) {}

  async runWithRetries<Result>(
    attemptRequest: () => Promise<Result>,
  ): Promise<Result> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      await this.waitUntilHostIsAvailable();
      try {
        const result = await attemptRequest();
        this.consecutiveFailureCount = 0;
        return result;
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        const retryDelayMs = this.options.retryDelaysMs[attemptIndex];
        if (
          retryDelayMs === undefined ||
          !RETRYABLE_CODES.includes(error.code)
        ) {
          this.recordFinalFailure(error);
          throw error;
        }
        await this.waitBeforeRetry(retryDelayMs, error);
      }
    }
  }

  private async waitUntilHostIsAvailable(): Promise<void> {
    while (this.rateLimitPauses.size > 0 && !this.stopError) {
      await Promise.all(this.rateLimitPauses);
    }
    if (this.stopError) {
      throw this.stopError;
    }
  }

  private async waitBeforeRetry(
    retryDelayMs: number,
    error: AppError,
  ): Promise<void> {
    const { clock, signal } = this.options;
    const delay = clock.waitForDelay(retryDelayMs, signal);
    if (error.code === 'rateLimited') {
      this.rateLimitPauses.add(delay);
    }
    await delay;
    this.rateLimitPauses.delete(delay);
  }

  private recordFinalFailure(error: AppError): void {
    this.consecutiveFailureCount += 1;
    if (
      HOST_STOPPING_CODES.includes(error.code) ||
      this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT
    ) {
      this.stopError ??= error;
    }
  }
}

import { type ErrorCode, getErrorCode } from '../../domain/AppError';
import type { CheckFailure, CheckRun, CheckSubject } from '../../domain/types';

/** After one of these, no other part of the check can succeed. */
const FATAL_CODES: ErrorCode[] = [
  'keyRejected',
  'clockMismatch',
  'storageWriteFailed',
  'unexpected',
];

/** These end a check that was working, so the run is partial, not failed. */
const INTERRUPTION_CODES: ErrorCode[] = ['cancelled', 'deadlineReached'];

type CheckOutcome = Pick<
  CheckRun,
  'status' | 'error' | 'storedCounts' | 'failures'
>;

/** What one running check has stored, what has failed, and why it stopped. */
export class CheckTracker {
  /** A partner response arrived, so the key and the phone's date are valid. */
  hasReachedValve = false;
  abortCode: ErrorCode | null = null;
  /** Games that the key cannot read. The rest of the check skips them. */
  readonly refusedAppIds = new Set<number>();

  private readonly abortController = new AbortController();
  private readonly storedCounts = { sales: 0, wishlist: 0, store: 0 };
  private readonly failures: CheckFailure[] = [];

  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  abortCheck(code: ErrorCode): void {
    this.abortCode ??= code;
    this.abortController.abort();
  }

  recordStoredItem(subject: CheckSubject): void {
    this.storedCounts[subject] += 1;
  }

  /** Runs one step and records its failure. Skips it after an abort. Never rejects. */
  async runStep(
    subject: CheckFailure['subject'],
    performStep: () => Promise<void>,
  ): Promise<void> {
    if (this.abortCode) {
      return;
    }
    try {
      await performStep();
    } catch (error) {
      const code = getErrorCode(error);
      if (FATAL_CODES.includes(code)) {
        this.abortCheck(code);
      } else if (code !== 'cancelled') {
        this.recordFailure(subject, code);
      }
    }
  }

  getOutcome(): CheckOutcome {
    const counts = { storedCounts: this.storedCounts, failures: this.failures };
    if (this.abortCode) {
      const status = INTERRUPTION_CODES.includes(this.abortCode)
        ? 'partial'
        : 'failed';
      return { ...counts, status, error: this.abortCode };
    }
    const mainFailure =
      this.failures.find(({ subject }) => subject !== 'store') ??
      this.failures[0];
    if (!mainFailure) {
      return { ...counts, status: 'ok', error: null };
    }
    const wasOffline = mainFailure.code === 'offline' && !this.hasReachedValve;
    return {
      ...counts,
      status: wasOffline ? 'failed' : 'partial',
      error: mainFailure.code,
    };
  }

  private recordFailure(
    subject: CheckFailure['subject'],
    code: ErrorCode,
  ): void {
    const failure = this.failures.find(
      other => other.subject === subject && other.code === code,
    );
    if (failure) {
      failure.count += 1;
    } else {
      this.failures.push({ subject, code, count: 1 });
    }
  }
}

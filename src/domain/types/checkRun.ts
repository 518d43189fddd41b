import type { ErrorCode } from '../AppError';
import type { Timestamp } from './primitives';

export type CheckKind = 'manual' | 'background';
export type CheckStatus = 'running' | 'ok' | 'partial' | 'failed';
export type CheckSubject = 'sales' | 'wishlist' | 'store';

export interface CheckFailure {
  subject: CheckSubject | 'changedDates';
  code: ErrorCode;
  /** Failed days for `sales` and `wishlist`; failed calls for `store`. */
  count: number;
}

export interface CheckRun {
  id: string;
  kind: CheckKind;
  status: CheckStatus;
  startedAt: Timestamp;
  finishedAt: Timestamp | null;
  /** The main cause of a `partial` or `failed` status. */
  error: ErrorCode | null;
  /** Stored sales dates, wishlist days over all games, and store snapshots. */
  storedCounts: Record<CheckSubject, number>;
  failures: CheckFailure[];
}

export interface CheckProgress {
  finishedDayCount: number;
  totalDayCount: number;
}

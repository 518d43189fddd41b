import type { CheckProgress, ReportDates } from '../../domain/types';
import type { Database } from '../storage/Database';
import type { Clock, Services } from '../types';
import type { ValveClient } from '../valve/types';
import type { CheckTracker } from './CheckTracker';

export interface CheckDependencies {
  services: Services;
  database: Database;
  openValveClient(signal: AbortSignal): Promise<ValveClient>;
  /** Receives null when no check is running any more. */
  onProgress(progress: CheckProgress | null): void;
}

/** What every step of one running check needs. */
export interface CheckContext {
  client: ValveClient;
  database: Database;
  clock: Clock;
  tracker: CheckTracker;
  /** The active games. A change to them cancels the check first. */
  appIds: number[];
  today: ReportDates;
}

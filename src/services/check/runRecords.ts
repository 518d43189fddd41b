import uuid from 'react-native-uuid';
import { MAX_CHECK_RUN_COUNT } from '../../config/limits';
import {
  failInterruptedRun,
  markKeyRejected,
  type StoredData,
  updateSettings,
} from '../../domain/storedData';
import type { CheckKind, CheckRun, Timestamp } from '../../domain/types';

export function createCheckRun(
  kind: CheckKind,
  startedAt: Timestamp,
): CheckRun {
  return {
    id: uuid.v4(),
    kind,
    status: 'running',
    startedAt,
    finishedAt: null,
    error: null,
    storedCounts: { sales: 0, wishlist: 0, store: 0 },
    failures: [],
  };
}

function upsertRun(data: StoredData, run: CheckRun): StoredData {
  const otherRuns = data.checkRuns
    .filter(({ id }) => id !== run.id)
    .map(failInterruptedRun);
  return {
    ...data,
    checkRuns: [run, ...otherRuns].slice(0, MAX_CHECK_RUN_COUNT),
  };
}

export function recordRunStart(data: StoredData, run: CheckRun): StoredData {
  const changes =
    run.kind === 'background' ? { lastBackgroundCheckAt: run.startedAt } : {};
  return updateSettings(upsertRun(data, run), changes);
}

export function recordRunEnd(
  previous: StoredData,
  run: CheckRun,
  hasReachedValve: boolean,
): StoredData {
  const data = upsertRun(previous, run);
  if (run.error === 'keyRejected') {
    return markKeyRejected(data);
  }
  if (run.error === 'keyMissing') {
    return updateSettings(data, {
      keyPresent: false,
      backgroundEnabled: false,
    });
  }
  const hasCheckedReports =
    hasReachedValve && run.status !== 'failed' && run.error !== 'cancelled';
  return hasCheckedReports
    ? updateSettings(data, { lastCheckedAt: run.finishedAt })
    : data;
}

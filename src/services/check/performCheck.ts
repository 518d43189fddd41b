import { getErrorCode } from '../../domain/AppError';
import { getReportDates } from '../../domain/reportDates';
import { listActiveAppIds, pruneStoredData } from '../../domain/storedData';
import type { CheckKind, CheckRun } from '../../domain/types';
import { publishWidgetSnapshot } from '../widget/publishWidgetSnapshot';
import type { CheckTracker } from './CheckTracker';
import { postDueAlerts } from './postDueAlerts';
import { createCheckRun, recordRunEnd, recordRunStart } from './runRecords';
import { syncReports } from './syncReports';
import { syncChangedDates } from './syncSales';
import { syncStoreData } from './syncStoreData';
import type { CheckContext, CheckDependencies } from './types';

async function syncWithValve(
  dependencies: CheckDependencies,
  kind: CheckKind,
  tracker: CheckTracker,
): Promise<void> {
  const {
    database,
    services: { clock },
  } = dependencies;
  const context: CheckContext = {
    client: await dependencies.openValveClient(tracker.signal),
    database,
    clock,
    tracker,
    appIds: listActiveAppIds(database.getData()),
    today: getReportDates(clock.getTime()),
  };
  // This runs first, because it also verifies the key and the phone's date.
  await tracker.runStep('changedDates', () => syncChangedDates(context));
  await Promise.all([
    syncReports(context, dependencies.onProgress),
    syncStoreData(context, kind),
  ]);
  if (tracker.hasReachedValve) {
    await database.updateData(data => pruneStoredData(data, context.today));
    await database.removeObsoleteValues();
  }
}

/** Runs one whole check. Rejects only when its `CheckRun` cannot be stored. */
export async function performCheck(
  dependencies: CheckDependencies,
  kind: CheckKind,
  tracker: CheckTracker,
): Promise<CheckRun> {
  const { database, services } = dependencies;
  const startedRun = createCheckRun(kind, services.clock.getTime());
  try {
    await database.updateData(data => recordRunStart(data, startedRun));
    await syncWithValve(dependencies, kind, tracker);
  } catch (error) {
    tracker.abortCheck(getErrorCode(error));
  }

  const run = {
    ...startedRun,
    ...tracker.getOutcome(),
    finishedAt: services.clock.getTime(),
  };
  await database.updateData(data =>
    recordRunEnd(data, run, tracker.hasReachedValve),
  );
  if (tracker.hasReachedValve && run.error !== 'cancelled') {
    // The reports are stored, so a failed notification does not fail the run.
    await Promise.allSettled([
      postDueAlerts(dependencies),
      publishWidgetSnapshot(services.widget, database),
    ]);
  }
  return run;
}

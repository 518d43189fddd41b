import { publishWidgetSnapshot } from '../../services/widget/publishWidgetSnapshot';
import type { ThunkContext } from '../types';

/** Deletes the exports, widget figures, alerts and rows of deleted reports. */
export async function deleteReportCopies({
  services,
  database,
}: ThunkContext): Promise<void> {
  // A failure in one of these must not keep the others, or the rows, on the phone.
  await Promise.allSettled([
    services.fileSharing.deleteSharedFiles(),
    publishWidgetSnapshot(services.widget, database),
    services.notifications.removeDeliveredAlerts(),
  ]);
  await database.removeObsoleteValues();
}

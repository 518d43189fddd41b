import { findDueAlert } from '../../domain/alerts';
import { getPlanLimits, listActiveGames } from '../../domain/plan';
import { getReportDate } from '../../domain/reportDates';
import { getDailyTotals, updateGame } from '../../domain/storedData';
import { formatShortDate } from '../../utils/formatDates';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';
import type { CheckDependencies } from './types';

export async function postDueAlerts({
  services,
  database,
}: CheckDependencies): Promise<void> {
  const data = database.getData();
  if (!getPlanLimits(data.entitlement).hasProFeatures) {
    return;
  }
  const today = getReportDate(services.clock.getTime(), 'wishlist');
  for (const game of listActiveGames(data.games, data.entitlement)) {
    const { appId, name } = game;
    const alert = findDueAlert(game, getDailyTotals(data, appId), today);
    if (!alert) {
      continue;
    }
    const { gmtDate, adds, threshold } = alert;
    // Stored first, so that a process exit between the two cannot repeat the alert.
    await database.updateData(current =>
      updateGame(current, appId, { lastAlertedGmtDate: gmtDate }),
    );
    const addsText = formatQuantity(adds, 'wishlist add');
    const dateText = formatShortDate(gmtDate);
    await services.notifications.postAlert({
      id: `${appId}/${gmtDate}`,
      appId,
      title: name,
      body: `${addsText} on ${dateText} (GMT). Your alert is set at ${formatCount(
        threshold,
      )}.`,
    });
  }
}

import { findDueAlert } from '../../domain/alerts';
import { getPlanLimits, listActiveGames } from '../../domain/plan';
import { getReportDate } from '../../domain/reportDates';
import { getDailyTotals, updateGame } from '../../domain/storedData';
import type { Game } from '../../domain/types';
import { formatShortDate } from '../../utils/formatDates';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';
import type { CheckDependencies } from './types';

async function postDueAlert(
  { services, database }: CheckDependencies,
  game: Game,
): Promise<void> {
  const { appId, name } = game;
  const alert = findDueAlert(
    game,
    getDailyTotals(database.getData(), appId),
    getReportDate(services.clock.getTime(), 'wishlist'),
  );
  if (!alert) {
    return;
  }
  const { gmtDate, adds, threshold } = alert;
  // Stored first, so that a process exit between the two cannot repeat the alert.
  await database.updateData(data =>
    updateGame(data, appId, { lastAlertedGmtDate: gmtDate }),
  );
  const addsText = formatQuantity(adds, 'wishlist add');
  const dateText = formatShortDate(gmtDate);
  const thresholdText = formatCount(threshold);
  await services.notifications.postAlert({
    id: `${appId}/${gmtDate}`,
    appId,
    title: name,
    body: `${addsText} on ${dateText} (GMT). Your alert is set at ${thresholdText}.`,
  });
}

/** A failure for one game does not affect the alerts of the others. */
export async function postDueAlerts(
  dependencies: CheckDependencies,
): Promise<void> {
  const { games, entitlement } = dependencies.database.getData();
  if (getPlanLimits(entitlement).hasProFeatures) {
    await Promise.allSettled(
      listActiveGames(games, entitlement).map(game =>
        postDueAlert(dependencies, game),
      ),
    );
  }
}

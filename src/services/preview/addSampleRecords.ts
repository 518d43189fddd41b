import { z } from 'zod';
import { DAY_MS } from '../../config/durations';
import { FREE_ENTITLEMENT } from '../../domain/plan';
import { addDays, getReportDate } from '../../domain/reportDates';
import {
  type StoredData,
  updateDailyTotals,
  updateSettings,
} from '../../domain/storedData';
import { EVENT_TYPES, GOAL_METRICS, type Timestamp } from '../../domain/types';
import { applyEnteredBalance } from '../../domain/wishlistBalance';
import sample from './sample.json';

/** Adds what a studio would have typed. A check on the sample client adds the rest. */
export function addSampleRecords(
  emptyData: StoredData,
  time: Timestamp,
): StoredData {
  const today = getReportDate(time, 'wishlist');
  let data = updateSettings(emptyData, { keyPresent: true });
  for (const { appId, wishlistBalance } of sample.games) {
    if (wishlistBalance !== null) {
      data = updateDailyTotals(data, [appId], totals =>
        applyEnteredBalance(totals, wishlistBalance, addDays(today, -1)),
      );
    }
  }
  return {
    ...data,
    entitlement: { ...FREE_ENTITLEMENT, isPro: true },
    games: sample.games.map(({ appId, name, alertThreshold }, sortOrder) => ({
      appId,
      name,
      sortOrder,
      alertThreshold,
      addedAt: time,
      lastAlertedGmtDate: null,
    })),
    events: sample.events.map(
      ({ appId, type, title, note, daysAgo, dayCount }, index) => ({
        id: `sample-event-${index}`,
        appId,
        type: z.enum(EVENT_TYPES).parse(type),
        title,
        note,
        date: addDays(today, -daysAgo),
        endDate:
          dayCount === null ? null : addDays(today, dayCount - 1 - daysAgo),
      }),
    ),
    goals: sample.goals.map(
      ({ appId, metric, target, createdDaysAgo, deadlineInDays }, index) => ({
        id: `sample-goal-${index}`,
        appId,
        metric: z.enum(GOAL_METRICS).parse(metric),
        target,
        deadline:
          deadlineInDays === null ? null : addDays(today, deadlineInDays),
        createdAt: time - createdDaysAgo * DAY_MS,
        prunedSubtotals: {},
      }),
    ),
  };
}

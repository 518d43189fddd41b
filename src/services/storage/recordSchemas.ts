import * as v from 'valibot';
import { ERROR_CODES } from '../../domain/AppError';
import {
  type CheckRun,
  type DimensionLabels,
  type Entitlement,
  EVENT_TYPES,
  type Game,
  type GameEvent,
  type Goal,
  GOAL_METRICS,
  type Settings,
} from '../../domain/types';

export const dateSchema = v.pipe(v.string(), v.isoDate());
export const integerSchema = v.pipe(v.number(), v.safeInteger());

export const settingsSchema: v.GenericSchema<Settings> = v.object({
  previewMode: v.boolean(),
  backgroundEnabled: v.boolean(),
  pushToken: v.nullable(v.string()),
  keyPresent: v.boolean(),
  isKeyRejected: v.boolean(),
  hasSalesAccess: v.boolean(),
  lastCheckedAt: v.nullable(v.number()),
  lastBackgroundCheckAt: v.nullable(v.number()),
});

export const entitlementSchema: v.GenericSchema<Entitlement> = v.object({
  isPro: v.boolean(),
  plan: v.nullable(v.picklist(['monthly', 'yearly'])),
  trial: v.boolean(),
  expiresAt: v.nullable(v.number()),
});

export const gamesSchema: v.GenericSchema<Game[]> = v.array(
  v.object({
    appId: integerSchema,
    name: v.string(),
    addedAt: v.number(),
    sortOrder: integerSchema,
    alertThreshold: v.nullable(integerSchema),
    lastAlertedGmtDate: v.nullable(dateSchema),
  }),
);

export const eventsSchema: v.GenericSchema<GameEvent[]> = v.array(
  v.object({
    id: v.string(),
    appId: integerSchema,
    type: v.picklist(EVENT_TYPES),
    title: v.string(),
    date: dateSchema,
    endDate: v.nullable(dateSchema),
    note: v.string(),
  }),
);

export const goalsSchema: v.GenericSchema<Goal[]> = v.array(
  v.object({
    id: v.string(),
    appId: v.nullable(integerSchema),
    metric: v.picklist(GOAL_METRICS),
    target: v.number(),
    deadline: v.nullable(dateSchema),
    createdAt: v.number(),
    prunedSubtotals: v.record(
      v.string(),
      v.object({
        value: v.number(),
        throughDate: dateSchema,
        hasMissingDays: v.boolean(),
      }),
    ),
  }),
);

export const checkRunsSchema: v.GenericSchema<CheckRun[]> = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(['manual', 'background']),
    status: v.picklist(['running', 'ok', 'partial', 'failed']),
    startedAt: v.number(),
    finishedAt: v.nullable(v.number()),
    error: v.nullable(v.picklist(ERROR_CODES)),
    storedCounts: v.object({
      sales: integerSchema,
      wishlist: integerSchema,
      store: integerSchema,
    }),
    failures: v.array(
      v.object({
        subject: v.picklist(['sales', 'wishlist', 'store', 'changedDates']),
        code: v.picklist(ERROR_CODES),
        count: integerSchema,
      }),
    ),
  }),
);

export const dimensionLabelsSchema: v.GenericSchema<DimensionLabels> = v.object(
  {
    countries: v.record(
      v.string(),
      v.object({ name: v.string(), region: v.string() }),
    ),
    packages: v.record(v.string(), v.string()),
  },
);

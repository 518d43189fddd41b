import { z } from 'zod';
import { ERROR_CODES } from '../../domain/AppError';
import {
  type CheckRun,
  type DimensionLabels,
  type Entitlement,
  EVENT_TYPES,
  type Fetched,
  type Game,
  type GameEvent,
  type Goal,
  GOAL_METRICS,
  type Settings,
  type StoreSnapshot,
} from '../../domain/types';

export const settingsSchema: z.ZodType<Settings> = z.object({
  previewMode: z.boolean(),
  backgroundEnabled: z.boolean(),
  pushToken: z.string().nullable(),
  keyPresent: z.boolean(),
  isKeyRejected: z.boolean(),
  hasSalesAccess: z.boolean(),
  lastCheckedAt: z.number().nullable(),
  lastBackgroundCheckAt: z.number().nullable(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  trial: z.boolean(),
  expiresAt: z.number().nullable(),
});

export const gamesSchema: z.ZodType<Game[]> = z.array(
  z.object({
    appId: z.int(),
    name: z.string(),
    addedAt: z.number(),
    sortOrder: z.int(),
    alertThreshold: z.int().nullable(),
    lastAlertedGmtDate: z.iso.date().nullable(),
  }),
);

export const eventsSchema: z.ZodType<GameEvent[]> = z.array(
  z.object({
    id: z.string(),
    appId: z.int(),
    type: z.enum(EVENT_TYPES),
    title: z.string(),
    date: z.iso.date(),
    endDate: z.iso.date().nullable(),
    note: z.string(),
  }),
);

export const goalsSchema: z.ZodType<Goal[]> = z.array(
  z.object({
    id: z.string(),
    appId: z.int().nullable(),
    metric: z.enum(GOAL_METRICS),
    target: z.number(),
    deadline: z.iso.date().nullable(),
    createdAt: z.number(),
    prunedSubtotals: z.record(
      z.string(),
      z.object({
        value: z.number(),
        throughDate: z.iso.date(),
        missingDayCount: z.int(),
      }),
    ),
  }),
);

const checkSubjectSchema = z.enum(['sales', 'wishlist', 'store']);

export const checkRunsSchema: z.ZodType<CheckRun[]> = z.array(
  z.object({
    id: z.string(),
    kind: z.enum(['manual', 'background']),
    status: z.enum(['running', 'ok', 'partial', 'failed']),
    startedAt: z.number(),
    finishedAt: z.number().nullable(),
    error: z.enum(ERROR_CODES).nullable(),
    storedCounts: z.record(checkSubjectSchema, z.int()),
    failures: z.array(
      z.object({
        subject: checkSubjectSchema.or(z.literal('changedDates')),
        code: z.enum(ERROR_CODES),
        count: z.int(),
      }),
    ),
  }),
);

export const dimensionLabelsSchema: z.ZodType<DimensionLabels> = z.object({
  countries: z.record(
    z.string(),
    z.object({ name: z.string(), region: z.string() }),
  ),
  packages: z.record(z.string(), z.string()),
});

function createFetchedSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Fetched<Value>>> {
  return z.object({ value: valueSchema, fetchedAt: z.number() }).optional();
}

const listingSchema = z.object({
  name: z.string(),
  isDlc: z.boolean(),
  isFree: z.boolean(),
  headerImageUrl: z.string().nullable(),
  releaseState: z.enum(['released', 'coming_soon', 'unknown']),
  releaseDateText: z.string(),
  price: z
    .object({
      currency: z.string(),
      priceCents: z.number(),
      listPriceCents: z.number(),
      discountPct: z.number(),
    })
    .nullable(),
});
const reviewsSchema = z.object({
  reviewScoreDesc: z.string(),
  positive: z.number(),
  negative: z.number(),
});
const newsItemSchema = z.object({
  gid: z.string(),
  title: z.string(),
  url: z.string(),
  publishedAt: z.number(),
});

export const storeSnapshotSchema: z.ZodType<StoreSnapshot> = z.object({
  listing: createFetchedSchema(listingSchema.nullable()),
  reviews: createFetchedSchema(reviewsSchema.nullable()),
  currentPlayers: createFetchedSchema(z.number().nullable()),
  news: createFetchedSchema(z.array(newsItemSchema)),
});

import type { IsoDate, Timestamp } from './primitives';

export interface Game {
  appId: number;
  name: string;
  addedAt: Timestamp;
  sortOrder: number;
  alertThreshold: number | null;
  lastAlertedGmtDate: IsoDate | null;
}

export const EVENT_TYPES = [
  'announcement',
  'press',
  'demo',
  'festival',
  'discount',
  'release',
  'update',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface GameEvent {
  id: string;
  appId: number;
  type: EventType;
  title: string;
  date: IsoDate;
  endDate: IsoDate | null;
  note: string;
}

export const GOAL_METRICS = [
  'wishlist_net',
  'wishlist_adds',
  'net_usd',
  'units',
] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

/** One game's contribution to a goal from days that have been pruned. */
export interface PrunedSubtotal {
  value: number;
  /** The last day included in `value`. */
  throughDate: IsoDate;
  /** Some days left retention before they were completely loaded. */
  hasMissingDays: boolean;
}

export interface Goal {
  id: string;
  /** Null means all games. */
  appId: number | null;
  metric: GoalMetric;
  /** `Money` for `net_usd`, otherwise a count. */
  target: number;
  deadline: IsoDate | null;
  createdAt: Timestamp;
  /** Keyed by App ID. */
  prunedSubtotals: Record<number, PrunedSubtotal>;
}

export type PlanId = 'monthly' | 'yearly';

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | null;
  trial: boolean;
  /** Informational: only the store's answer ends Pro, never this time. */
  expiresAt: Timestamp | null;
}

export interface Settings {
  previewMode: boolean;
  backgroundEnabled: boolean;
  pushToken: string | null;
  keyPresent: boolean;
  /** The partner host answered 401 or 403 to the stored key. */
  isKeyRejected: boolean;
  /** False while the changed-dates request answers with an empty response. */
  hasSalesAccess: boolean;
  /** End of the last check that received reports from Valve. */
  lastCheckedAt: Timestamp | null;
  lastBackgroundCheckAt: Timestamp | null;
}

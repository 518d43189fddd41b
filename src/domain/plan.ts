import { FREE_GAME_LIMIT, PRO_GAME_LIMIT } from '../config/limits';
import type { Entitlement, Game } from './types';

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: null,
  trial: false,
  expiresAt: null,
};

export const PRO_FEATURES = [
  'games',
  'backgroundChecks',
  'alerts',
  'breakdown',
  'events',
  'goals',
  'export',
  'widgets',
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export interface PlanLimits {
  gameLimit: number;
  hasProFeatures: boolean;
}

const FREE_LIMITS: PlanLimits = {
  gameLimit: FREE_GAME_LIMIT,
  hasProFeatures: false,
};
const PRO_LIMITS: PlanLimits = {
  gameLimit: PRO_GAME_LIMIT,
  hasProFeatures: true,
};

/** Ignores `expiresAt`, so that a phone that cannot reach its app store keeps Pro. */
export function getPlanLimits(entitlement: Entitlement): PlanLimits {
  return entitlement.isPro ? PRO_LIMITS : FREE_LIMITS;
}

export function sortGames(games: Game[]): Game[] {
  return [...games].sort((first, second) => first.sortOrder - second.sortOrder);
}

/** The games that are checked and counted. The others are read-only. */
export function listActiveGames(
  games: Game[],
  entitlement: Entitlement,
): Game[] {
  return sortGames(games).slice(0, getPlanLimits(entitlement).gameLimit);
}

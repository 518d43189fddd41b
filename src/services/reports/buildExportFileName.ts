import deburr from 'lodash/deburr';
import kebabCase from 'lodash/kebabCase';
import type { Game } from '../../domain/types';
import type { ExportRequest } from './buildCsv';

const MAX_GAME_SLUG_LENGTH = 40;

/** ASCII only, because the name becomes part of a path and a `file:` URL. */
function createGamesSlug(games: Game[]): string {
  const [game] = games;
  if (!game || games.length > 1) {
    return `${games.length}-games`;
  }
  const asciiName = deburr(game.name).replace(/[^A-Za-z0-9']+/g, ' ');
  return (
    kebabCase(asciiName.slice(0, MAX_GAME_SLUG_LENGTH)) || `app-${game.appId}`
  );
}

/** Such as `lantern-vale_sales-by-day_2027-01-03_2027-01-09.csv`. */
export function buildExportFileName({
  type,
  games,
  range,
}: ExportRequest): string {
  return `${createGamesSlug(games)}_${kebabCase(type)}_${range.startDate}_${
    range.endDate
  }.csv`;
}

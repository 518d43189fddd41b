import { buildGame } from '../../test/buildRecords';
import { FREE_ENTITLEMENT, getPlanLimits, listActiveGames } from './plan';

const PRO_ENTITLEMENT = { ...FREE_ENTITLEMENT, isPro: true };
const GAMES = [
  buildGame({ appId: 10, sortOrder: 10 }),
  buildGame({ appId: 20, sortOrder: 2 }),
];

it('allows one game and no paid feature on the free plan', () => {
  expect(getPlanLimits(FREE_ENTITLEMENT)).toEqual({
    gameLimit: 1,
    hasProFeatures: false,
  });
});

it('allows 50 games and the paid features on Pro', () => {
  expect(getPlanLimits(PRO_ENTITLEMENT)).toEqual({
    gameLimit: 50,
    hasProFeatures: true,
  });
});

it('keeps Pro after expiresAt until the store ends it', () => {
  expect(
    getPlanLimits({ ...PRO_ENTITLEMENT, expiresAt: 1 }).hasProFeatures,
  ).toBe(true);
});

it('keeps only the first game by sortOrder active after a downgrade', () => {
  expect(listActiveGames(GAMES, FREE_ENTITLEMENT)).toMatchObject([
    { appId: 20 },
  ]);
});

it('keeps every game active on Pro, by sortOrder', () => {
  expect(listActiveGames(GAMES, PRO_ENTITLEMENT)).toMatchObject([
    { appId: 20 },
    { appId: 10 },
  ]);
});

import { EVENT_DRAFT, GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import type { Game } from '../../domain/types';
import type { AppThunk } from '../types';
import { setAlertThreshold, setBackgroundEnabled } from './alerts';
import { deleteEvent, saveEvent } from './events';
import { addGoal, deleteGoal, editGoal } from './goals';
import { loadBreakdown, shareCsv } from './reports';

const range = { startDate: '2027-01-03', endDate: '2027-01-09' };
const grouping = {
  report: 'sales',
  dimension: 'country',
  metricId: 'net_usd',
} as const;

it.each<[string, (game: Game) => AppThunk<unknown>]>([
  ['saveEvent', () => saveEvent(EVENT_DRAFT)],
  ['deleteEvent', () => deleteEvent('id')],
  ['addGoal', () => addGoal(GOAL_DRAFT)],
  ['editGoal', () => editGoal('id', GOAL_DRAFT)],
  ['deleteGoal', () => deleteGoal('id')],
  ['setBackgroundEnabled', () => setBackgroundEnabled(true)],
  ['setAlertThreshold', game => setAlertThreshold(game.appId, 100)],
  ['loadBreakdown', game => loadBreakdown({ game, range, grouping })],
  ['shareCsv', game => shareCsv({ type: 'salesByDay', games: [game], range })],
])('rejects %s on the free plan', async (_name, createThunk) => {
  const phone = await createConnectedPhone({ isPro: false });

  const result = phone.dispatch(createThunk(phone.data.games[0]!));

  await expect(result).rejects.toHaveProperty('code', 'proRequired');
});

import type { Game } from '../../domain/types';
import type { Option } from '../SegmentedControl/SegmentedControl';

export const ALL_GAMES_OPTION: Option<null> = {
  value: null,
  label: 'All games',
};

export function listGameOptions(games: Game[]): Option<number>[] {
  return games.map(({ appId, name }) => ({ value: appId, label: name }));
}

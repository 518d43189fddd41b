import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ChoiceRow } from '../../components/ChoiceRow/ChoiceRow';
import { PickerField } from '../../components/PickerField/PickerField';
import { Sheet } from '../../components/Sheet/Sheet';
import type { Game } from '../../domain/types';
import { formatQuantity } from '../../utils/formatNumbers';

interface GamesFieldProps {
  games: Game[];
  selectedAppIds: number[];
  onChange(appIds: number[]): void;
}

function describeSelection({ games, selectedAppIds }: GamesFieldProps): string {
  const [firstGame, ...otherGames] = games.filter(({ appId }) =>
    selectedAppIds.includes(appId),
  );
  if (firstGame && otherGames.length === 0) {
    return firstGame.name;
  }
  return selectedAppIds.length === games.length
    ? 'All games'
    : `${selectedAppIds.length} of ${formatQuantity(games.length, 'game')}`;
}

export function GamesField(props: GamesFieldProps): ReactElement {
  const { games, selectedAppIds, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areAllSelected = selectedAppIds.length === games.length;
  return (
    <>
      <PickerField
        label="Games"
        icon="chevron-down"
        text={describeSelection(props)}
        error={selectedAppIds.length === 0 ? 'Choose at least one game.' : null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Games" onClose={() => setIsSheetOpen(false)}>
          <View>
            <ChoiceRow
              role="checkbox"
              label="All games"
              isSelected={areAllSelected}
              onPress={() =>
                onChange(areAllSelected ? [] : games.map(game => game.appId))
              }
            />
            {games.map(({ appId, name }) => (
              <ChoiceRow
                key={appId}
                role="checkbox"
                label={name}
                isSelected={selectedAppIds.includes(appId)}
                onPress={() => onChange(xor(selectedAppIds, [appId]))}
              />
            ))}
          </View>
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MAX_GAME_NAME_LENGTH } from '../../config/limits';
import type { Game } from '../../domain/types';
import { useAppDispatch } from '../../store/hooks';
import { removeGame, renameGame } from '../../store/thunks/games';
import { parseRequiredText } from '../../utils/fieldParsers';
import { DeleteDialog } from '../DeleteDialog/DeleteDialog';
import { PromptSheet } from '../PromptSheet/PromptSheet';
import { SettingsRow } from '../SettingsRow/SettingsRow';
import { Sheet } from '../Sheet/Sheet';

interface GameMenuProps {
  game: Game;
  onRemoved?(): void;
  onClose(): void;
}

/** A sheet that renames or removes a game. `children` are further rows. */
export function GameMenu({
  game,
  onRemoved,
  onClose,
  children,
}: PropsWithChildren<GameMenuProps>): ReactElement {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'menu' | 'rename' | 'remove'>('menu');

  if (step === 'rename') {
    return (
      <PromptSheet
        title="Rename game"
        label="Display name"
        initialText={game.name}
        parseText={text =>
          parseRequiredText(text, MAX_GAME_NAME_LENGTH, 'Enter a name.')
        }
        saveValue={name => dispatch(renameGame(game.appId, name))}
        onClose={onClose}
      />
    );
  }
  if (step === 'remove') {
    return (
      <DeleteDialog
        title={`Remove ${game.name}?`}
        message="This deletes its reports, its events and its own goals from this phone. Nothing changes on Steam."
        confirmLabel="Remove"
        onDelete={() => dispatch(removeGame(game.appId)).then(onRemoved)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={game.name} onClose={onClose}>
      <View>
        {children}
        <SettingsRow
          icon="pen"
          label="Rename"
          onPress={() => setStep('rename')}
        />
        <SettingsRow
          icon="trash"
          label="Remove game"
          isDestructive
          onPress={() => setStep('remove')}
        />
      </View>
    </Sheet>
  );
}

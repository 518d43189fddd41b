import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { ScreenFooter, ScreenScroll } from '../../components/Screen/Screen';
import { TextField } from '../../components/TextField/TextField';
import { MAX_GAME_NAME_LENGTH } from '../../config/limits';
import type { ErrorCode } from '../../domain/AppError';
import { parseAppId } from '../../domain/input/parseAppId';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { addGames } from '../../store/thunks/games';
import { useColors } from '../../styles/theme';
import { OUTSIDE_ACCOUNT_MESSAGE } from '../../utils/describeCoverage';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { validateLength } from '../../utils/textLength';
import { CandidateCard } from './CandidateCard';
import { useGameLookup } from './useGameLookup';

const INVALID_INPUT_MESSAGE =
  'Enter a numeric App ID, or paste a link to the game’s Steam page.';

function describeLookupError(errorCode: ErrorCode | null): string | null {
  return errorCode === 'notInAccount'
    ? OUTSIDE_ACCOUNT_MESSAGE
    : errorCode && ERROR_MESSAGES[errorCode];
}

export function AddGameForm({ onAdded }: { onAdded(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const [appIdText, setAppIdText] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const appId = parseAppId(appIdText);
  const lookup = useGameLookup(appId);
  const addition = useAsyncAction();
  const errorCode = isSubmitted ? addition.errorCode : lookup.errorCode;
  const nameError = validateLength(displayName, MAX_GAME_NAME_LENGTH);

  function changeAppIdText(text: string): void {
    setAppIdText(text);
    setIsSubmitted(false);
    addition.clearError();
  }

  function submitGame(): void {
    setIsSubmitted(true);
    if (appId === null || nameError) {
      return;
    }
    addition.runAction(async () => {
      const candidate = await lookup.requestCandidate(appId);
      await dispatch(
        addGames([
          { ...candidate, name: displayName.trim() || candidate.name },
        ]),
      );
      onAdded();
    });
  }

  return (
    <>
      <ScreenScroll>
        <View>
          <AppText role="heading" variant="title">
            Add a game
          </AppText>
          <AppText color="textSecondary">
            Type its App ID or paste its store link.
          </AppText>
        </View>
        <TextField
          label="App ID"
          value={appIdText}
          onChangeText={changeAppIdText}
          onSubmitEditing={submitGame}
          error={
            isSubmitted && appId === null
              ? INVALID_INPUT_MESSAGE
              : describeLookupError(errorCode)
          }
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          accessory={
            lookup.isLoading ? (
              <ActivityIndicator
                aria-label="Looking up the game"
                color={colors.textSecondary}
              />
            ) : (
              lookup.candidate && (
                <Icon name="circle-check" size={16} color="positive" />
              )
            )
          }
        />
        {errorCode === 'notInAccount' && (
          <Caption>
            Check the App ID. A new game appears here once it has wishlist data.
          </Caption>
        )}
        {lookup.candidate && <CandidateCard candidate={lookup.candidate} />}
        <TextField
          label="Display name"
          isOptional
          value={displayName}
          onChangeText={setDisplayName}
          onSubmitEditing={submitGame}
          placeholder={lookup.candidate?.name}
          error={nameError}
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label="Add game"
          isBusy={addition.isRunning}
          onPress={submitGame}
        />
      </ScreenFooter>
    </>
  );
}

import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenFooter, ScreenScroll } from '../../components/Screen/Screen';
import { StepList } from '../../components/StepList/StepList';
import { TextField } from '../../components/TextField/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { useAppDispatch } from '../../store/hooks';
import { connectApiKey } from '../../store/thunks/apiKey';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { KeyWarning } from './KeyWarning';

function Strong({ children }: PropsWithChildren): ReactElement {
  return <AppText variant="bodyStrong">{children}</AppText>;
}

interface KeyFormProps {
  isReplacing: boolean;
  onConnected(): void;
}

export function KeyForm({
  isReplacing,
  onConnected,
}: KeyFormProps): ReactElement {
  const dispatch = useAppDispatch();
  // Going back cancels the request, so that a late answer stores no key.
  const getUnmountSignal = useUnmountSignal();
  const [text, setText] = useState('');
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const { runAction, isRunning, errorCode, clearError } = useAsyncAction();

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  function verifyKey(): void {
    Keyboard.dismiss();
    runAction(() =>
      dispatch(connectApiKey(text, getUnmountSignal())).then(onConnected),
    );
  }

  return (
    <>
      <ScreenScroll>
        <View>
          <AppText role="heading" variant="title">
            {isReplacing ? 'Replace your key' : 'Connect your key'}
          </AppText>
          <AppText color="textSecondary">
            {isReplacing
              ? 'A different key reloads your reports. Your games, events and goals stay.'
              : 'It stays in this phone’s keychain and goes only to Valve.'}
          </AppText>
        </View>
        <StepList>
          <AppText>
            In Steamworks, open{' '}
            <Strong>Users & Permissions › Manage Groups</Strong>
          </AppText>
          <AppText>
            Create a <Strong>Financial API Group</Strong>
          </AppText>
          <AppText>Copy the key from the group’s page</AppText>
        </StepList>
        <TextField
          label="Financial API key"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={verifyKey}
          error={errorCode && ERROR_MESSAGES[errorCode]}
          secureTextEntry={!isKeyVisible}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          accessory={
            <IconButton
              icon={isKeyVisible ? 'eye-slash' : 'eye'}
              label={isKeyVisible ? 'Hide key' : 'Show key'}
              onPress={() => setIsKeyVisible(!isKeyVisible)}
            />
          }
        />
        <KeyWarning />
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Verify" isBusy={isRunning} onPress={verifyKey} />
      </ScreenFooter>
    </>
  );
}

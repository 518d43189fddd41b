import { type ReactElement, useState } from 'react';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGameCount, selectSettings } from '../../store/selectors';
import { showToast } from '../../store/slices/toastSlice';
import { KeyForm } from './KeyForm';
import { KeyStatus } from './KeyStatus';

export function KeySetupScreen({
  navigation,
}: ScreenProps<'KeySetup'>): ReactElement {
  const dispatch = useAppDispatch();
  const { keyPresent } = useAppSelector(selectSettings);
  const hasGames = useAppSelector(selectGameCount) > 0;
  const [view, setView] = useState<'connect' | 'replace' | 'status'>(
    keyPresent ? 'status' : 'connect',
  );

  function continueAfterConnecting(): void {
    // The user may have gone back while the key was being stored.
    if (!navigation.isFocused()) {
      return;
    }
    if (hasGames) {
      dispatch(showToast('Key connected'));
      navigation.goBack();
    } else {
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: 'AddGame', params: { isOnboarding: true } },
        ],
      });
    }
  }

  return (
    <StackScreen
      title={view === 'connect' && !hasGames ? 'Step 1 of 2' : 'Your key'}>
      {keyPresent && view === 'status' ? (
        <KeyStatus onReplace={() => setView('replace')} />
      ) : (
        <KeyForm
          isReplacing={view === 'replace'}
          onConnected={continueAfterConnecting}
        />
      )}
    </StackScreen>
  );
}

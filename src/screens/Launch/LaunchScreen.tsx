import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo/Logo';
import { Screen } from '../../components/Screen/Screen';
import { styles } from './styles';

/** Continues the native launch screen while storage or the sample loads. */
export function LaunchScreen(): ReactElement {
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        aria-label="Opening Launchtally"
        style={styles.center}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

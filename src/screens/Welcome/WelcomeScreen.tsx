import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Column } from '../../components/Layout/Layout';
import { Wordmark } from '../../components/Logo/Logo';
import { Screen, ScreenFooter } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreviewMode } from '../../hooks/usePreviewMode';
import { styles } from './styles';
import { WelcomeIllustration } from './WelcomeIllustration';

const MIN_ILLUSTRATED_HEIGHT = 720;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { enterPreview } = usePreviewMode();
  const showError = useErrorToast();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <ScreenHeader style={styles.header}>
          <Wordmark />
          <WelcomeIllustration
            isCompact={height / fontScale < MIN_ILLUSTRATED_HEIGHT}
          />
        </ScreenHeader>
        <Column gap="sm" style={styles.introduction}>
          <AppText role="heading" variant="title">
            Your Steam wishlists and sales, in your pocket
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            Partner reports for the games you develop or publish. This is not a
            player’s shopping wishlist.
          </AppText>
        </Column>
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Connect key"
          onPress={() => navigation.navigate('KeySetup')}
        />
        <Button
          label="Try preview"
          variant="secondary"
          onPress={() => enterPreview().catch(showError)}
        />
        <Caption align="center">
          Independent of Valve. No ads, analytics or tracking.
        </Caption>
      </ScreenFooter>
    </Screen>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../styles/measures';
import { COMPACT_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { Screen } from '../Screen/Screen';
import { styles } from './styles';

/** A screen above the tabs, with a back button and a centered title. */
export function StackScreen({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Row style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
        <IconButton
          icon="chevron-left"
          label="Back"
          tone="plain"
          onPress={navigation.goBack}
        />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="item"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
        )}
      </Row>
      {children}
    </Screen>
  );
}

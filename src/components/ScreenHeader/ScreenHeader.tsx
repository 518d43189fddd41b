import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/measures';
import { AppText } from '../AppText/AppText';
import { GradientFill } from '../GradientFill/GradientFill';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

/** The gradient block at the top of a screen, extending under the status bar. */
export function ScreenHeader({
  children,
  style,
}: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.md }, style]}>
      <GradientFill />
      {children}
    </View>
  );
}

interface TitleHeaderProps {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
}

export function TitleHeader({
  title,
  subtitle,
  accessory,
}: TitleHeaderProps): ReactElement {
  return (
    <ScreenHeader>
      <View>
        <Row gap="md" justify="space-between">
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.accessory}>{accessory}</View>
        </Row>
        <AppText color="headerTextSecondary">{subtitle}</AppText>
      </View>
    </ScreenHeader>
  );
}

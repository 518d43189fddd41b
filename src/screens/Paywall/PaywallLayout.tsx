import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import type { IconName } from '../../components/Icon/Icon';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Layout/Layout';
import { Logo } from '../../components/Logo/Logo';
import { MIN_COLUMN_TEXT_WIDTH } from '../../components/Pair/Pair';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { PRO_GAME_LIMIT } from '../../config/limits';
import { PRO_FEATURES, type ProFeature } from '../../domain/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCardTextWidth } from '../../hooks/useCardTextWidth';
import { SPACING } from '../../styles/measures';
import { COMPACT_FONT_SCALE } from '../../styles/typography';
import { useStyles } from './styles';

const FEATURES: Record<
  ProFeature,
  { icon: IconName; label: string; lead: string }
> = {
  games: {
    icon: 'layer-group',
    label: `Up to ${PRO_GAME_LIMIT} games`,
    lead: `The free plan tracks one game. Pro tracks up to ${PRO_GAME_LIMIT}.`,
  },
  backgroundChecks: {
    icon: 'arrows-rotate',
    label: 'Background checks',
    lead: 'Background checks are part of Pro.',
  },
  alerts: {
    icon: 'bell',
    label: 'Wishlist alerts',
    lead: 'Alerts and background checks are part of Pro.',
  },
  breakdown: {
    icon: 'chart-pie',
    label: 'Breakdowns',
    lead: 'Breakdowns by country and more are part of Pro.',
  },
  events: {
    icon: 'calendar-day',
    label: 'Events',
    lead: 'Events and their lift are part of Pro.',
  },
  goals: {
    icon: 'bullseye',
    label: 'Goals',
    lead: 'Goals and their pace are part of Pro.',
  },
  export: {
    icon: 'file-csv',
    label: 'CSV export',
    lead: 'CSV export is part of Pro.',
  },
  widgets: {
    icon: 'table-cells-large',
    label: 'Widgets',
    lead: 'Home-screen widgets are part of Pro.',
  },
};

interface PaywallLayoutProps {
  /** The feature that the user came for; null for a subscriber. */
  feature: ProFeature | null;
}

/** The header and benefits that every state of the Paywall shares. */
export function PaywallLayout({
  feature,
  children,
}: PropsWithChildren<PaywallLayoutProps>): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasTwoColumns = useCardTextWidth(2) >= MIN_COLUMN_TEXT_WIDTH;
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader>
        <Row justify="space-between">
          <Logo size={44} />
          <IconButton
            icon="xmark"
            label="Close"
            tone="header"
            onPress={navigation.goBack}
          />
        </Row>
        <View>
          <AppText role="heading" variant="title">
            Launchtally Pro
          </AppText>
          <AppText
            color="headerTextSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {feature ? FEATURES[feature].lead : 'All of this is yours.'}
          </AppText>
        </View>
      </ScreenHeader>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}>
        <Row wrap gap="md" style={styles.benefits}>
          {PRO_FEATURES.map(name => (
            <Row
              key={name}
              style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
              <IconBadge icon={FEATURES[name].icon} tone="accent" />
              <AppText variant="bodyStrong">{FEATURES[name].label}</AppText>
            </Row>
          ))}
        </Row>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The buttons and terms, at the bottom of the screen when there is room. */
export function PaywallFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

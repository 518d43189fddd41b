import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ChangeBadge } from '../../components/ChangeBadge/ChangeBadge';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Column, Row } from '../../components/Layout/Layout';
import { Sparkline } from '../../components/Sparkline/Sparkline';
import { styles } from './styles';

const WISHLIST_BARS = [0.42, 0.45, 0.5, 1, 0.93, 0.75, 0.36];
const SALES_BARS = [0.4, 0.5, 0.5, 1, 0.9, 0.8, 0.4];

/** A picture of the app. Its text does not scale, so the composition holds. */
export function WelcomeIllustration({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      {!isCompact && (
        <Card style={styles.wishlistCard}>
          <Row justify="space-between">
            <View>
              <Caption allowFontScaling={false}>Wishlist adds · 7 days</Caption>
              <AppText variant="title" allowFontScaling={false}>
                3,000
              </AppText>
            </View>
            <ChangeBadge percent={41.6} />
          </Row>
          <Sparkline barHeights={WISHLIST_BARS} width={248} height={80} />
        </Card>
      )}
      <Card style={[styles.salesCard, !isCompact && styles.overlappingCard]}>
        <IconBadge icon="dollar-sign" tone="positive" size={40} />
        <Column grow>
          <Caption allowFontScaling={false}>Net sales today</Caption>
          <AppText variant="section" allowFontScaling={false}>
            $3,108
          </AppText>
        </Column>
        <Sparkline
          barHeights={SALES_BARS}
          width={58}
          height={30}
          color="netSeries"
        />
      </Card>
    </View>
  );
}

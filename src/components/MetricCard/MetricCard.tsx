import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

interface MetricCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
}

/** One card of a `Pair`: a tinted icon and a title above a figure. */
export function MetricCard({
  icon,
  tone,
  title,
  children,
}: PropsWithChildren<MetricCardProps>): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <View style={styles.figures}>{children}</View>
    </Card>
  );
}

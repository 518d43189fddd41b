import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/colors';
import { AppText } from '../AppText/AppText';
import type { Action } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { Column, Row } from '../Layout/Layout';
import { PillButton } from '../PillButton/PillButton';
import { useStyles } from './styles';

const PLACEHOLDER_BAR_HEIGHTS = [24, 42, 32, 70, 48];

interface EmptyStateProps {
  /** Without an icon, the picture is an empty chart. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  /** Shows `action` as the screen's main button. */
  isActionPrimary?: boolean;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
  isActionPrimary,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column align="center" gap="sm">
        <Row align="flex-end" style={styles.picture}>
          {icon ? (
            <IconBadge icon={icon} tone={tone} size={64} />
          ) : (
            PLACEHOLDER_BAR_HEIGHTS.map(height => (
              <View key={height} style={[styles.bar, { height }]} />
            ))
          )}
        </Row>
        <AppText variant="item" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        {action && !isActionPrimary && <PillButton {...action} />}
        {secondaryAction && <PillButton {...secondaryAction} />}
      </Column>
      {action && isActionPrimary && <Button {...action} />}
    </Card>
  );
}

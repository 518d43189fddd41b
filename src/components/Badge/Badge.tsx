import type { ReactElement } from 'react';
import { type Tone, TONES } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { styles } from './styles';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={10} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Row>
  );
}

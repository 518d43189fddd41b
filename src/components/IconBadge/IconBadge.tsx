import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { styles } from './styles';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'plain',
  size = 28,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.42)} color={foreground} />
    </View>
  );
}

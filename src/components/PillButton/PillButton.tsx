import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './styles';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
}

export function PillButton({
  label,
  icon,
  trailingIcon,
  tone = 'plain',
  style,
  ...props
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable style={[styles.touchArea, style]} {...props}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={12} color={foreground} />}
        <AppText variant="bodyStrong" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={11} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

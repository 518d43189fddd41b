import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'negative',
} as const;

interface ButtonProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  disabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  disabled,
  isBusy,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isBusy && styles.busy]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      <AppText variant="item" color={labelColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface ChoiceRowProps {
  role?: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

export function SelectionMark({
  isSelected,
  isSquare,
}: {
  isSelected: boolean;
  isSquare?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isSquare && styles.squareMark,
        isSelected && styles.selectedMark,
      ]}>
      {isSelected && <Icon name="check" size={11} color="onPrimary" />}
    </View>
  );
}

export function ChoiceRow({
  role = 'radio',
  label,
  description,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      <SelectionMark isSelected={isSelected} isSquare={role === 'checkbox'} />
      <Column grow>
        <AppText variant={isSelected ? 'item' : 'bodyLarge'}>{label}</AppText>
        {description !== undefined && <Caption>{description}</Caption>}
      </Column>
    </Touchable>
  );
}

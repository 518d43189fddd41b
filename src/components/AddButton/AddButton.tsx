import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../Banner/Banner';
import { GradientFill } from '../GradientFill/GradientFill';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** Floats above the bottom right corner of a tab. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <GradientFill />
        <Icon name="plus" size={20} />
      </View>
    </Touchable>
  );
}

import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});

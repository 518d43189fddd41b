import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
});

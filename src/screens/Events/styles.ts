import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  liftFigure: { flexGrow: 1, minWidth: '45%' },
});

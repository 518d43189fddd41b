import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN - 2, paddingBottom: SPACING.xs },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE + SPACING.sm },
});

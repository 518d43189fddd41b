import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  // A chip's touch area is taller than the chip, and provides the vertical gap.
  group: { rowGap: 0, marginVertical: -SPACING.xs },
});

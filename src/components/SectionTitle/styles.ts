import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  row: {
    minHeight: 32,
    alignContent: 'center',
    marginBottom: -SPACING.xs,
    rowGap: 0,
  },
  titles: { flexShrink: 1, rowGap: 0 },
});

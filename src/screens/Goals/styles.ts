import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  summary: { gap: SPACING.md },
  percent: { flexShrink: 0 },
  pace: { paddingVertical: 14 },
});

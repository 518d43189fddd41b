import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  badgeColumn: { minWidth: 82, alignItems: 'flex-end' },
});

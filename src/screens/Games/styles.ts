import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  buttons: { flexDirection: 'row', marginRight: -SPACING.md },
});

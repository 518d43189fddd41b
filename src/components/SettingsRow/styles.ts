import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: SPACING.md },
});

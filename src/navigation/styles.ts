import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/measures';

export const styles = StyleSheet.create({
  // The margin lets "Dashboard" use the tab's padding at 320 points wide.
  tabLabel: { fontSize: 11, marginHorizontal: -SPACING.xs },
});

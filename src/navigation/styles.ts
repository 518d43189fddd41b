import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/measures';
import { FONT_FAMILIES } from '../styles/typography';

export const styles = StyleSheet.create({
  // The margin lets "Dashboard" use the tab's padding at 320 points wide.
  tabLabel: {
    fontFamily: FONT_FAMILIES.semibold,
    fontWeight: 'normal',
    fontSize: 11,
    maxWidth: 80,
    marginHorizontal: -SPACING.xs,
  },
});

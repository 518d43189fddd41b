import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
    gap: SPACING.md,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    overflow: 'hidden',
  },
  title: { flexShrink: 0 },
  accessory: { flexShrink: 1, marginVertical: -5 },
});

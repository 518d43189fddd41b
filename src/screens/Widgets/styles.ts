import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  wallpaper: {
    padding: SPACING.md,
    gap: SPACING.md,
    borderRadius: RADII.header,
    overflow: 'hidden',
  },
  widget: {
    height: 156,
    gap: 0,
    paddingVertical: 14,
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
  },
  smallWidget: { width: 156 },
});

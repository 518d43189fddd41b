import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});

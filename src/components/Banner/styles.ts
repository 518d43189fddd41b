import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADII.control },
  inline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  message: { paddingVertical: SPACING.md },
  icon: {
    width: 18,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

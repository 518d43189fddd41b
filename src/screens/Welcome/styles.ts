import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { flexGrow: 1 },
  introduction: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  wishlistCard: { transform: [{ translateX: -8 }, { rotate: '-3deg' }] },
  salesCard: {
    width: 252,
    flexDirection: 'row',
    alignItems: 'center',
    transform: [{ rotate: '2deg' }],
  },
  overlappingCard: { left: 22, top: -4 },
});

import { SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xxxl,
    gap: SPACING.xl,
  },
  picture: { marginBottom: SPACING.sm },
  bar: {
    width: 22,
    borderRadius: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    opacity: 0.6,
  },
}));

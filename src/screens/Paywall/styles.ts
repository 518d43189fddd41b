import { SCREEN_MARGIN, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xl,
  },
  benefits: { columnGap: 0, marginBottom: SPACING.xl },
  halfWidth: { width: '50%' },
  fullWidth: { width: '100%' },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: SPACING.md,
    gap: SPACING.md,
  },
  planCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedPlanCard: { borderColor: colors.primary },
  links: { columnGap: SPACING.xl, rowGap: 0, marginTop: -SPACING.md },
}));

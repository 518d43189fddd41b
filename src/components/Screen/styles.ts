import { CARD_GAP, SCREEN_MARGIN, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  spaced: { gap: CARD_GAP },
  listHeader: { paddingBottom: CARD_GAP },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    gap: SPACING.md,
  },
}));

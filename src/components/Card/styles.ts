import { CARD_PADDING, RADII, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    paddingHorizontal: CARD_PADDING,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  padded: { paddingVertical: CARD_PADDING, gap: SPACING.md },
  panel: {
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { backgroundColor: colors.surface, paddingHorizontal: CARD_PADDING },
  firstCell: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));

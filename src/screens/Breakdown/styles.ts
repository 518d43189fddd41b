import { CARD_GAP, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  selectors: { rowGap: 0, marginVertical: -SPACING.sm },
  row: { paddingVertical: SPACING.md },
  countryCode: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  share: { minWidth: 42 },
  footnote: { marginTop: CARD_GAP },
}));

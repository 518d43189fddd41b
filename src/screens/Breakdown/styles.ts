import {
  CARD_GAP,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  // Pills that do not fit scroll under the screen's edges.
  pillScroll: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
  pills: {
    paddingHorizontal: SCREEN_MARGIN,
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  row: { paddingVertical: 10 },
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

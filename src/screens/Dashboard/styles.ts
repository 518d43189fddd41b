import {
  CARD_GAP,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../../styles/typography';

export const useStyles = createThemedStyles(colors => ({
  list: { gap: CARD_GAP, paddingBottom: SCREEN_MARGIN },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  dateTile: {
    width: 52,
    height: 52,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dateTile,
  },
  dateTileDay: { marginTop: -SPACING.xs },
  checkControl: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    justifyContent: 'center',
  },
  cardFigure: { minWidth: '31%' },
  searchField: {
    flexGrow: 1,
    flexBasis: 150,
    paddingLeft: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));

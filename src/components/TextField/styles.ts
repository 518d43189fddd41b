import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../../styles/typography';

export const useStyles = createThemedStyles(colors => ({
  // A lineHeight would shift the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 80,
    maxHeight: 160,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  accessory: {
    minWidth: MIN_TOUCH_SIZE,
    marginRight: SPACING.xs,
    alignItems: 'center',
  },
}));

import {
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 14 },
  titleRow: { minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.sm },
}));

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    padding: 3,
    borderRadius: RADII.control,
  },
  regular: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.headerControl },
  compact: { top: 6, bottom: 6, backgroundColor: colors.surfaceMuted },
  thumb: {
    height: '100%',
    borderRadius: RADII.control - 3,
    backgroundColor: colors.primary,
  },
  compactThumb: { backgroundColor: colors.surface },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideSegment: { flex: 1 },
  compactSegment: { width: MIN_TOUCH_SIZE },
}));

import { CONTROL_HEIGHT, RADII } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  // Drawn as an overlay, so that a wider border does not move the text.
  border: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  invalidBorder: { borderWidth: 2, borderColor: colors.negative },
}));

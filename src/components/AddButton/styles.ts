import { ADD_BUTTON_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    borderRadius: ADD_BUTTON_SIZE / 2,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
  circle: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

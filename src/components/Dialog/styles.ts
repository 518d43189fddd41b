import { SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    marginVertical: SPACING.lg,
    borderRadius: SPACING.xxl,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.xl, gap: SPACING.sm },
  buttons: { marginTop: SPACING.md },
}));

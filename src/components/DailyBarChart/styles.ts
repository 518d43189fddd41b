import { RADII, SPACING } from '../../styles/measures';
import { createThemedStyles } from '../../styles/theme';
import { CHART_HEIGHT, MARKER_RADIUS } from './chartLayout';

export const useStyles = createThemedStyles(colors => ({
  chart: { height: CHART_HEIGHT },
  tickLabel: {
    position: 'absolute',
    left: -SPACING.md,
    marginTop: -8,
    marginRight: 6,
  },
  dateLabel: { position: 'absolute', bottom: 0 },
  marker: {
    position: 'absolute',
    top: 0,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tooltipRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -SPACING.xs,
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.artwork,
    backgroundColor: colors.primary,
  },
  legend: { rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%' },
  unpublished: {
    width: 10,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  notLoaded: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
}));

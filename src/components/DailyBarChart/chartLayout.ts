import { scaleLinear } from 'd3-scale';
import type { MetricUnit } from '../../domain/metrics';
import { MONEY_PER_USD } from '../../domain/money';
import { listReportedValues } from '../../domain/reportDays';
import type { ReportDay } from '../../domain/types';
import { estimateTextWidth } from '../../styles/typography';
import { formatAxisTick } from '../../utils/formatNumbers';

export const CHART_HEIGHT = 176;
export const PLOT_TOP = 36;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
export const MARKER_RADIUS = 13;

const AXIS_GAP = 8;
const TICK_COUNT = 3;

export interface ChartValue {
  value: number;
  /** A second, lighter bar behind the first, such as gross behind net. */
  backgroundValue?: number;
  /** The day's exact figures, for the tooltip. */
  description: string;
}

export type ChartDay = ReportDay<ChartValue>;

export interface ChartLayout {
  width: number;
  plotLeft: number;
  dayWidth: number;
  ticks: { value: number; label: string }[];
  getY(value: number): number;
  getCenterX(dayIndex: number): number;
  findDayIndex(x: number): number;
}

export function calculateChartLayout(
  days: ChartDay[],
  unit: MetricUnit,
  width: number,
): ChartLayout {
  const values = listReportedValues(days).flatMap(
    ({ value, backgroundValue = 0 }) => [value, backgroundValue],
  );
  // A smaller maximum would give ticks between whole counts or dollars.
  const smallestMaximum = TICK_COUNT * (unit === 'usd' ? MONEY_PER_USD : 1);
  const scale = scaleLinear(
    [Math.min(0, ...values), Math.max(smallestMaximum, ...values)],
    [PLOT_BOTTOM, PLOT_TOP],
  ).nice(TICK_COUNT);
  const ticks = scale
    .ticks(TICK_COUNT)
    .map(value => ({ value, label: formatAxisTick(value, unit) }));
  const plotLeft =
    AXIS_GAP +
    Math.max(...ticks.map(({ label }) => estimateTextWidth(label, 'caption')));
  const dayWidth = Math.max(0, width - plotLeft) / days.length;
  return {
    width,
    plotLeft,
    dayWidth,
    ticks,
    getY: scale,
    getCenterX: dayIndex => plotLeft + (dayIndex + 0.5) * dayWidth,
    findDayIndex: x =>
      Math.min(
        days.length - 1,
        Math.max(0, Math.floor((x - plotLeft) / dayWidth)),
      ),
  };
}

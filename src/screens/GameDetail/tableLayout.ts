import sum from 'lodash/sum';
import { listReportedValues } from '../../domain/reportDays';
import type { ReportDay } from '../../domain/types';
import { estimateTextWidth } from '../../styles/typography';

export const DATE_COLUMN_WIDTH = 46;
const CELL_GAP = 4;
/** Letters are narrower than digits. */
const TITLE_CHARACTER_WIDTH = 5.6;
const TITLE_GAP = 8;

export interface TableColumn<Totals> {
  title: string;
  formatCell(totals: Totals): string;
}

/** Each column's width at font scale 1; null when they exceed `availableWidth`. */
export function calculateColumnWidths<Totals>(
  columns: TableColumn<Totals>[],
  days: ReportDay<Totals>[],
  availableWidth: number,
): number[] | null {
  const rows = listReportedValues(days);
  const widths = columns.map(({ title, formatCell }) => {
    const cellWidths = rows.map(
      totals => CELL_GAP + estimateTextWidth(formatCell(totals), 'body'),
    );
    return Math.max(
      TITLE_GAP + title.length * TITLE_CHARACTER_WIDTH,
      ...cellWidths,
    );
  });
  const spareWidth = availableWidth - DATE_COLUMN_WIDTH - sum(widths);
  return spareWidth < 0
    ? null
    : widths.map(width => width + spareWidth / widths.length);
}

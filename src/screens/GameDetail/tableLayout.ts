import sum from 'lodash/sum';
import { listReportedValues } from '../../domain/reportDays';
import type { ReportDay } from '../../domain/types';
import { estimateTextWidth } from '../../styles/typography';

export const DATE_COLUMN_WIDTH = 48;
const CELL_GAP = 10;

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
    return Math.max(estimateTextWidth(title, 'caption'), ...cellWidths);
  });
  return DATE_COLUMN_WIDTH + sum(widths) <= availableWidth ? widths : null;
}

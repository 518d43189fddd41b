import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Row } from '../../components/Layout/Layout';
import type { ReportDay } from '../../domain/types';
import { DAY_STATUS_LABELS } from '../../utils/describeCoverage';
import { formatShortDate } from '../../utils/formatDates';
import { styles } from './styles';
import { DATE_COLUMN_WIDTH, type TableColumn } from './tableLayout';

interface TableHeaderProps {
  dayKind: string;
  titles: string[];
  columnWidths: number[];
}

export function TableHeader({
  dayKind,
  titles,
  columnWidths,
}: TableHeaderProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tableRow, styles.tableCells]}>
      <Caption style={{ flex: DATE_COLUMN_WIDTH }}>{dayKind}</Caption>
      {titles.map((title, index) => (
        <Caption
          key={title}
          align="right"
          style={{ flex: columnWidths[index] }}>
          {title}
        </Caption>
      ))}
    </View>
  );
}

interface TableRowProps<Totals> {
  day: ReportDay<Totals>;
  isToday: boolean;
  /** The last one is the row's main figure. */
  columns: TableColumn<Totals>[];
  /** Figures for a second line. */
  details: TableColumn<Totals>[];
  /** Null moves every figure but the main one to the second line. */
  columnWidths: number[] | null;
}

export function TableRow<Totals>({
  day,
  isToday,
  columns,
  details,
  columnWidths,
}: TableRowProps<Totals>): ReactElement {
  const dateText = isToday ? 'Today' : formatShortDate(day.date);
  if (day.status !== 'reported') {
    return (
      <Row accessible justify="space-between" style={styles.tableRow}>
        <AppText>{dateText}</AppText>
        <AppText color="textSecondary">{DAY_STATUS_LABELS[day.status]}</AppText>
      </Row>
    );
  }

  const describeCell = ({ title, formatCell }: TableColumn<Totals>): string =>
    `${title} ${formatCell(day.value)}`;
  const firstLine = columnWidths ? columns : columns.slice(-1);
  const secondLine = columnWidths
    ? details
    : [...columns.slice(0, -1), ...details];
  return (
    <View
      accessible
      role="group"
      aria-label={`${dateText}: ${[...columns, ...details]
        .map(describeCell)
        .join(', ')}`}
      style={styles.tableRow}>
      <View style={styles.tableCells}>
        <AppText style={columnWidths && { flex: DATE_COLUMN_WIDTH }}>
          {dateText}
        </AppText>
        {firstLine.map((column, index) => (
          <AppText
            key={column.title}
            variant={index === firstLine.length - 1 ? 'bodyStrong' : 'body'}
            align="right"
            style={columnWidths && { flex: columnWidths[index] }}>
            {column.formatCell(day.value)}
          </AppText>
        ))}
      </View>
      <View style={styles.tableDetails}>
        {isToday && <Caption style={styles.todayNote}>so far</Caption>}
        {secondLine.map(column => (
          <Caption key={column.title}>{describeCell(column)}</Caption>
        ))}
      </View>
    </View>
  );
}

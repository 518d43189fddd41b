import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Row } from '../../components/Layout/Layout';
import type { IsoDate, ReportDay } from '../../domain/types';
import {
  DAY_STATUS_LABELS,
  describeReportedDay,
} from '../../utils/describeCoverage';
import { formatShortDate } from '../../utils/formatDates';
import { styles } from './styles';
import { DATE_COLUMN_WIDTH, type TableColumn } from './tableLayout';

interface TableHeaderProps {
  dayKind: string;
  titles: string[];
  columnWidths: number[] | null;
}

export function TableHeader({
  dayKind,
  titles,
  columnWidths,
}: TableHeaderProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tableRow, styles.tableCells]}>
      <Caption style={{ flex: DATE_COLUMN_WIDTH }}>{dayKind}</Caption>
      {columnWidths?.map((width, index) => (
        <Caption key={index} align="right" style={{ flex: width }}>
          {titles[index]}
        </Caption>
      ))}
    </View>
  );
}

interface Cell {
  title: string;
  text: string;
}

/** One figure on each line, for a screen that is too narrow for columns. */
function StackedCells({
  dateText,
  cells,
}: {
  dateText: string;
  cells: Cell[];
}): ReactElement {
  return (
    <>
      <AppText variant="bodyStrong">{dateText}</AppText>
      {cells.map(({ title, text }) => (
        <Row
          key={title}
          wrap
          justify="space-between"
          style={styles.stackedCell}>
          <AppText color="textSecondary">{title}</AppText>
          <AppText>{text}</AppText>
        </Row>
      ))}
    </>
  );
}

interface TableRowProps<Totals> {
  day: ReportDay<Totals>;
  today: IsoDate;
  /** The last one is the row's main figure. */
  columns: TableColumn<Totals>[];
  /** Figures for a second line. */
  details: TableColumn<Totals>[];
  columnWidths: number[] | null;
}

export function TableRow<Totals>({
  day,
  today,
  columns,
  details,
  columnWidths,
}: TableRowProps<Totals>): ReactElement {
  const dateText = day.date === today ? 'Today' : formatShortDate(day.date);
  if (day.status !== 'reported') {
    return (
      <Row accessible justify="space-between" style={styles.tableRow}>
        <AppText>{dateText}</AppText>
        <AppText color="textSecondary">{DAY_STATUS_LABELS[day.status]}</AppText>
      </Row>
    );
  }

  const cells = [...columns, ...details].map(({ title, formatCell }) => ({
    title,
    text: formatCell(day.value),
  }));
  const descriptions = cells.map(({ title, text }) => `${title} ${text}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${dateText}: ${descriptions.join(', ')}`}
      style={styles.tableRow}>
      {columnWidths ? (
        <>
          <View style={styles.tableCells}>
            <AppText style={{ flex: DATE_COLUMN_WIDTH }}>{dateText}</AppText>
            {columnWidths.map((width, index) => (
              <AppText
                key={index}
                variant={index === columns.length - 1 ? 'bodyStrong' : 'body'}
                align="right"
                style={{ flex: width }}>
                {cells[index]?.text}
              </AppText>
            ))}
          </View>
          <View style={styles.tableDetails}>
            {!day.isComplete && (
              <Caption style={styles.todayNote}>so far</Caption>
            )}
            {descriptions.slice(columns.length).map(description => (
              <Caption key={description}>{description}</Caption>
            ))}
          </View>
        </>
      ) : (
        <StackedCells
          dateText={describeReportedDay(day, today)}
          cells={cells}
        />
      )}
    </View>
  );
}

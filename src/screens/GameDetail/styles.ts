import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/measures';

export const styles = StyleSheet.create({
  chartCard: { paddingTop: SPACING.sm, gap: SPACING.sm },
  balanceCard: { paddingVertical: SPACING.md },
  tableRow: { paddingVertical: 11 },
  tableCells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  tableDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  stackedCell: { rowGap: 0 },
  todayNote: { marginRight: 'auto' },
  linkRow: {
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  listPrice: { textDecorationLine: 'line-through' },
});

import type { SalesTotals } from '../domain/types';
import { formatCount, formatQuantity } from './formatNumbers';

/** Such as `19 of 112 units`. */
export function describeRefundCounts({
  unitsReturned,
  unitsSold,
}: SalesTotals): string {
  return `${formatCount(unitsReturned)} of ${formatQuantity(
    unitsSold,
    'unit',
  )}`;
}

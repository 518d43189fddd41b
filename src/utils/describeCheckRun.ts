import type { CheckFailure, CheckRun } from '../domain/types';
import { ERROR_MESSAGES } from './errorMessages';
import { formatQuantity } from './formatNumbers';

export function describeStoredCounts({
  storedCounts: { sales, wishlist, store },
}: CheckRun): string {
  const parts = [
    sales > 0 && formatQuantity(sales, 'sales day'),
    wishlist > 0 && formatQuantity(wishlist, 'wishlist day'),
    store > 0 && `store data for ${formatQuantity(store, 'game')}`,
  ].filter(Boolean);
  const lastPart = parts.pop();
  if (!lastPart) {
    return 'Nothing was loaded.';
  }
  return parts.length > 0
    ? `Loaded ${parts.join(', ')} and ${lastPart}.`
    : `Loaded ${lastPart}.`;
}

export function describeCheckFailure({
  subject,
  code,
  count,
}: CheckFailure): string {
  if (code === 'notInAccount' || code === 'noSalesAccess') {
    return ERROR_MESSAGES[code];
  }
  const subjects: Record<CheckFailure['subject'], string> = {
    changedDates: 'New sales',
    sales: formatQuantity(count, 'sales day'),
    wishlist: formatQuantity(count, 'wishlist day'),
    store: 'Some store data',
  };
  return `${subjects[subject]} didn’t load. ${ERROR_MESSAGES[code]}`;
}

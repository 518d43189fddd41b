import Papa from 'papaparse';
import { memoizeConversion } from '../memoizeConversion';
import { roundToCents } from '../money';
import type { Money } from '../types';

/** Numbers, ISO dates and formatted cells. Null is an empty cell. */
export type CsvRow = (string | number | null)[];

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * Keeps a spreadsheet from evaluating text as a formula. papaparse's
 * `escapeFormulae` is unsuitable, because it also prefixes `-19.99`.
 */
export function escapeTextCell(text: string): string {
  return /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

/** Memoized, because an export repeats a few hundred names a million times. */
export const formatTextCell = memoizeConversion((text: string): string =>
  Papa.unparse([[escapeTextCell(text)]]),
);

export function formatUsdCell(amount: Money): string {
  return (roundToCents(amount) / 100).toFixed(2);
}

/** Does not quote or escape: free text must come from `formatTextCell`. */
export function serializeRows(rows: CsvRow[]): string {
  return rows.map(row => row.join(',') + LINE_END).join('');
}

export function serializeHeader(columns: string[]): string {
  return BYTE_ORDER_MARK + serializeRows([columns]);
}

import type { MetricUnit } from '../metrics';
import { convertUsdToMoney } from '../money';
import { normalizeInput, type ParseResult } from './normalizeInput';

export const MAX_AMOUNT = 10_000_000_000;

export type AmountProblem =
  | 'empty'
  | 'notNumber'
  | 'ambiguous'
  | 'fractional'
  | 'notPositive'
  | 'tooLarge';

const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** `1.250` is 1250 in German and 1.25 in English. */
const AMBIGUOUS_PATTERN = /^(\d{1,3}\.|0,)\d{3}$/;

/** Each captures the integer part and an optional fraction. */
const NUMBER_PATTERNS = [
  /^(0?)[.,](\d{1,2})$/, // .50 or 0,5
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 2500.50 or 2500,50
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 2 500,50 or 2'500.50
  /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/, // 2,500.50 or 1,00,000
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 2.500,50 or 1.000.000
];

/** Reads a typed amount of zero or more. The value is `Money` for `usd`. */
export function parseAmount(
  text: string,
  unit: MetricUnit,
): ParseResult<number, AmountProblem> {
  const input = normalizeInput(text)
    .replace(/^(usd|us\$|\$) ?| ?(usd|\$)$/gi, '')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
  if (input === '') {
    return { problem: 'empty' };
  }
  if (/^[-−–]/.test(input)) {
    return { problem: 'notPositive' };
  }
  if (AMBIGUOUS_PATTERN.test(input)) {
    return { problem: 'ambiguous' };
  }
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(input)).find(
    Boolean,
  );
  if (!match) {
    return { problem: 'notNumber' };
  }
  const [, integerPart = '', fraction = ''] = match;
  const amount = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  if (amount > MAX_AMOUNT) {
    return { problem: 'tooLarge' };
  }
  if (unit === 'usd') {
    return { value: convertUsdToMoney(amount) };
  }
  return Number.isInteger(amount)
    ? { value: amount }
    : { problem: 'fractional' };
}

export function parsePositiveAmount(
  text: string,
  unit: MetricUnit,
): ParseResult<number, AmountProblem> {
  const result = parseAmount(text, unit);
  return result.value === 0 ? { problem: 'notPositive' } : result;
}

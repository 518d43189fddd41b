import type { ParseResult } from '../domain/input/normalizeInput';
import type { AmountProblem } from '../domain/input/parseAmount';
import { AMOUNT_MESSAGES } from './errorMessages';
import { validateLength } from './textLength';

/** A field's value, or the message for its invalid text. */
export type FieldResult<Value> = ParseResult<Value, string>;

export function describeAmountProblem(
  result: ParseResult<number, AmountProblem>,
): FieldResult<number> {
  return result.problem ? { problem: AMOUNT_MESSAGES[result.problem] } : result;
}

export function parseRequiredText(
  text: string,
  maxLength: number,
  emptyMessage: string,
): FieldResult<string> {
  const problem =
    text.trim() === '' ? emptyMessage : validateLength(text, maxLength);
  return problem ? { problem } : { value: text.trim() };
}

import * as v from 'valibot';

/** Null when `text` is missing, is not JSON, or does not match `schema`. */
export function decodeValue<Value>(
  text: string | null | undefined,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  try {
    return text ? v.parse(schema, JSON.parse(text)) : null;
  } catch {
    return null;
  }
}

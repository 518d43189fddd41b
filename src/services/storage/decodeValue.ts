import type { z } from 'zod';

/** Null when `text` is missing, is not JSON, or makes `decodeJson` throw. */
export function decodeValue<Value>(
  text: string | null | undefined,
  decodeJson: (json: unknown) => Value,
): Value | null {
  try {
    return text ? decodeJson(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}

/** Skips zod's code generation, which costs more than it saves on a few values. */
export const STARTUP_PARSE_OPTIONS = { jitless: true };

export function decodeRecord<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  return decodeValue(text, json => schema.parse(json, STARTUP_PARSE_OPTIONS));
}

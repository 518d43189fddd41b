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

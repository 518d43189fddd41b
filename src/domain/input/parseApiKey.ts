import { normalizeInput } from './normalizeInput';

/** Null unless `text` holds exactly 32 hexadecimal characters. */
export function parseApiKey(text: string): string | null {
  const apiKey = normalizeInput(text);
  return /^[0-9a-f]{32}$/i.test(apiKey) ? apiKey : null;
}

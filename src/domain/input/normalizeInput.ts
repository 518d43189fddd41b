/** Zero-width, directional and soft-hyphen characters that a paste can carry. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** An Arabic or Persian number pad types these. The last hex digit is the value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SURROUNDING_QUOTES = /^[\s"'`‘’‚“”„«»‹›「」]+|[\s"'`‘’‚“”„«»‹›「」]+$/g;

export type ParseResult<Value, Problem extends string> =
  | { value: Value; problem?: undefined }
  | { value?: undefined; problem: Problem };

/** Also converts full-width characters and Arabic digits to ASCII, and collapses whitespace. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .replace(SURROUNDING_QUOTES, '');
}

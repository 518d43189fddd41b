/** Zero-width, directional and soft-hyphen characters that a paste can carry. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SURROUNDING_QUOTES = /^[\s"'`‘’‚“”„«»‹›「」]+|[\s"'`‘’‚“”„«»‹›「」]+$/g;

export type ParseResult<Value, Problem extends string> =
  | { value: Value; problem?: undefined }
  | { value?: undefined; problem: Problem };

/** Also converts full-width characters and no-break spaces to ASCII. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROUNDING_QUOTES, '');
}

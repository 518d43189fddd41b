/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Inputs have no `maxLength`, which would cut pasted text without a message. */
export function validateLength(
  text: string,
  maxLength: number,
): string | undefined {
  return countCharacters(text) > maxLength
    ? `Use at most ${maxLength} characters.`
    : undefined;
}

/** Joins the present parts with middle dots. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a short phrase on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Control characters, lone surrogates, and the invisible marks that pasted text often carries. */
const CONTROL_PATTERN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2060]/gu;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a person's or a team's name as it is stored and displayed. */
export function normalizeName(input: string): string {
  // Tabs and line breaks are control characters too, so they become spaces first.
  const printableText = collapseWhitespace(input).replace(CONTROL_PATTERN, '');
  return collapseWhitespace(printableText).normalize('NFC');
}

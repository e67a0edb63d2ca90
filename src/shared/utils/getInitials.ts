/** Returns the first code point of the first and last word, so that a surrogate pair stays whole. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize().trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns the English CLDR ordinal category. Hermes has no `Intl.PluralRules`. */
export function getOrdinalCategory(rank: number): 'one' | 'two' | 'few' | 'other' {
  if (rank % 100 >= 11 && rank % 100 <= 13) return 'other';
  if (rank % 10 === 1) return 'one';
  if (rank % 10 === 2) return 'two';
  return rank % 10 === 3 ? 'few' : 'other';
}

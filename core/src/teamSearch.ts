import { getTeamNameKey, MAX_TEAM_NAME_LENGTH } from './teamName';
import { collapseWhitespace } from './text';

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Letter variants that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Drops case and accents. Punctuation separates words, and each emoji is a word of its own. */
function listSearchWords(text: string): string[] {
  const characters = Array.from(getTeamNameKey(text).normalize('NFD'));
  const foldedText = characters
    .map((character) => BASE_LETTERS[character] ?? character)
    .join('')
    .replace(ACCENT_PATTERN, '')
    .replace(/'/g, '')
    .replace(/\p{P}/gu, ' ')
    .replace(/\p{S}/gu, ' $& ');
  return collapseWhitespace(foldedText).split(' ');
}

function listPhrasePrefixes(words: string[]): string[] {
  const characters = Array.from(words.join(' ')).slice(0, MAX_TEAM_NAME_LENGTH);
  return characters.map((_, index) =>
    characters
      .slice(0, index + 1)
      .join('')
      .trimEnd(),
  );
}

/** Lists every normalized query that finds `name`: the prefixes that start at any of its words. */
export function listSearchPrefixes(name: string): string[] {
  const words = listSearchWords(name);
  const prefixes = words.flatMap((_, index) => listPhrasePrefixes(words.slice(index)));
  return Array.from(new Set(prefixes));
}

/** Returns the value to look up in `searchPrefixes`, or '' when `query` holds no word. */
export function normalizeSearchQuery(query: string): string {
  return listPhrasePrefixes(listSearchWords(query)).pop() ?? '';
}

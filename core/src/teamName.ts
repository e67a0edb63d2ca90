import { collapseWhitespace, normalizeName } from './text';

const MIN_TEAM_NAME_LENGTH = 3;
export const MAX_TEAM_NAME_LENGTH = 40;
/** Bounds a name that is padded with characters which do not count toward its length. */
const MAX_TEAM_NAME_CODE_UNITS = 200;

/** The error reasons that need no server lookup. */
type TeamNameError = 'teamNameTooShort' | 'teamNameTooLong' | 'teamNameInvisible';

/** These stay in a name, because emoji and several scripts need joiners and selectors. */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const BASE_CHARACTER_PATTERN = /[^\p{M}\s]/u;

function getVisibleText(input: string): string {
  return collapseWhitespace(normalizeName(input).replace(INVISIBLE_PATTERN, ''));
}

/** Names with equal keys count as the same name. */
export function getTeamNameKey(input: string): string {
  // Upper-casing first also folds letters such as ß. iOS types ’ for the apostrophe.
  return getVisibleText(input).normalize('NFKC').toUpperCase().toLowerCase().replace(/[‘’]/g, "'");
}

/** Takes the name as typed, and returns null when it is valid. */
export function validateTeamName(input: string): TeamNameError | null {
  const visibleText = getVisibleText(input);
  if (input.trim() !== '' && !BASE_CHARACTER_PATTERN.test(visibleText)) return 'teamNameInvisible';

  const characterCount = Array.from(visibleText).length;
  if (characterCount < MIN_TEAM_NAME_LENGTH) return 'teamNameTooShort';
  if (characterCount > MAX_TEAM_NAME_LENGTH) return 'teamNameTooLong';
  return normalizeName(input).length > MAX_TEAM_NAME_CODE_UNITS ? 'teamNameTooLong' : null;
}

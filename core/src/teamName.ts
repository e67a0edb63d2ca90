const MIN_TEAM_NAME_LENGTH = 3;
export const MAX_TEAM_NAME_LENGTH = 40;
/** Bounds a name that is padded with characters which do not count toward its length. */
const MAX_TEAM_NAME_CODE_UNITS = 200;

/** The error reasons that need no server lookup. */
type TeamNameError = 'teamNameTooShort' | 'teamNameTooLong' | 'teamNameInvisible';

/** Control characters, lone surrogates, and the invisible marks that pasted text often carries. */
const CONTROL_PATTERN = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2060]/gu;
/** These stay in a name, because emoji and several scripts need joiners and selectors. */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const BASE_CHARACTER_PATTERN = /[^\p{M}\s]/u;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the name as it is stored and displayed. */
export function normalizeTeamName(input: string): string {
  // Tabs and line breaks are control characters too, so they become spaces first.
  const printableText = collapseWhitespace(input).replace(CONTROL_PATTERN, '');
  return collapseWhitespace(printableText).normalize('NFC');
}

function getVisibleText(input: string): string {
  return collapseWhitespace(normalizeTeamName(input).replace(INVISIBLE_PATTERN, ''));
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
  return normalizeTeamName(input).length > MAX_TEAM_NAME_CODE_UNITS ? 'teamNameTooLong' : null;
}

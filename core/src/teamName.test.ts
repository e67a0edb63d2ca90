import { getTeamNameKey, validateTeamName } from './teamName';

describe('getTeamNameKey', () => {
  test.each([
    ['case and spacing', 'Sole Sisters', ' sole  SISTERS'],
    ['the upper case of ß', 'Straße', 'STRASSE'],
    ['full-width letters', 'Team', 'Ｔｅａｍ'],
    ['invisible joiners', 'Team', 'Te\u200dam'],
    ['the style of apostrophe', "Mary's", 'Mary’s'],
  ])('ignores %s', (_difference, first, second) => {
    expect(getTeamNameKey(second)).toBe(getTeamNameKey(first));
  });

  test('distinguishes accents', () => {
    expect(getTeamNameKey('Café')).not.toBe(getTeamNameKey('Cafe'));
  });
});

describe('validateTeamName', () => {
  test.each(['abc', 'a'.repeat(40), '🦩'.repeat(40), 'टीम', 'A/B', 'St. Mary'])(
    'accepts %s',
    (name) => {
      expect(validateTeamName(name)).toBeNull();
    },
  );

  test.each([
    ['an empty name', '', 'teamNameTooShort'],
    ['only spaces', '    ', 'teamNameTooShort'],
    ['two letters padded with spaces', ' ab ', 'teamNameTooShort'],
    ['two letters padded with joiners', 'ab\u200d\u200d', 'teamNameTooShort'],
    ['41 letters', 'a'.repeat(41), 'teamNameTooLong'],
    ['hundreds of joiners', `abc${'\u200d'.repeat(500)}`, 'teamNameTooLong'],
    ['zero-width spaces', '\u200b\u200b\u200b', 'teamNameInvisible'],
    ['Hangul fillers', '\u3164\u3164\u3164', 'teamNameInvisible'],
    ['blank Braille cells', '\u2800\u2800\u2800', 'teamNameInvisible'],
    ['accents without a letter', '\u0301\u0301\u0301', 'teamNameInvisible'],
  ])('rejects %s', (_description, name, expected) => {
    expect(validateTeamName(name)).toBe(expected);
  });
});

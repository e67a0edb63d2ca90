import { normalizeName } from './text';

const WOMAN_WALKING = '🚶\u200d♀\ufe0f';

describe('normalizeName', () => {
  test.each([
    ['trims and collapses whitespace', ' Sole \t\u00a0Sisters\n', 'Sole Sisters'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00e9'],
    ['removes direction overrides', '\u202eSole Sisters\u202c', 'Sole Sisters'],
    ['removes a lone surrogate', 'Sole\ud83d', 'Sole'],
    ['keeps an emoji sequence whole', `Go ${WOMAN_WALKING}`, `Go ${WOMAN_WALKING}`],
  ])('%s', (_behaviour, input, expected) => {
    expect(normalizeName(input)).toBe(expected);
  });
});

import { listSearchPrefixes, normalizeSearchQuery } from './teamSearch';

test.each([
  ['r', 'Rift Valley Ramblers'],
  ['RAMB', 'Rift Valley Ramblers'],
  [' valley  ram', 'Rift Valley Ramblers'],
  ['rift valley ramblers ', 'Rift Valley Ramblers'],
  ['cafe', 'Café Crawlers'],
  ['café', 'Cafe Crawlers'],
  ['lodz', 'Łódź Walkers'],
  ['istanbul', 'İstanbul'],
  ['οδυσ', 'Οδυσσέας'],
  ['st marys', 'St. Mary’s'],
  ['walk', 'Run/Walk'],
  ['flam', '🦩Flamingos'],
])('"%s" finds %s', (query, name) => {
  expect(listSearchPrefixes(name)).toContain(normalizeSearchQuery(query));
});

test('the middle of a word finds nothing', () => {
  expect(listSearchPrefixes('Rift Valley')).not.toContain(normalizeSearchQuery('alley'));
});

test('a query without a word normalizes to an empty string', () => {
  expect(normalizeSearchQuery(' ... ')).toBe('');
});

test('an oversized query is truncated to the longest prefix', () => {
  expect(normalizeSearchQuery('a'.repeat(5_000))).toBe('a'.repeat(40));
});

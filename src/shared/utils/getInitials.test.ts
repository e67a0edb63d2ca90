import { getInitials } from './getInitials';

test.each([
  ['Amina Otieno', 'AO'],
  [' mary  van der berg ', 'MB'],
  ['E\u0301lodie', 'É'],
  ['🦩 Flamingo', '🦩F'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

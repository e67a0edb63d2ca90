import { getOrdinalCategory } from './ordinals';

test.each([
  ['one', [1, 21, 101]],
  ['two', [2, 22, 902]],
  ['few', [3, 23, 1_003]],
  ['other', [4, 10, 11, 12, 13, 111, 900]],
])('the category is "%s" for %j', (category, ranks) => {
  expect(ranks.map(getOrdinalCategory)).toEqual(ranks.map(() => category));
});

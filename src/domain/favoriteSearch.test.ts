import { buildFavorite, buildMealItem } from '../testing/recordBuilders';
import { searchFavorites } from './favoriteSearch';

const favorites = [
  buildFavorite({ name: 'Crème brûlée', items: [buildMealItem({ name: 'Custard' })] }),
  buildFavorite({
    name: 'Toast with egg',
    items: [buildMealItem({ name: 'Smørrebrød' })],
  }),
];

test.each([
  ['creme', ['Crème brûlée']],
  ['CRÈME', ['Crème brûlée']],
  [' egg  toast ', ['Toast with egg']],
  ['custard', ['Crème brûlée']],
  ['smorrebrod', ['Toast with egg']],
  ['egg custard', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchFavorites(favorites, query).map(({ name }) => name)).toEqual(expected);
});

test('the most recently used favorite comes first', () => {
  const unused = buildFavorite();
  const used = { ...buildFavorite(), lastUsedAt: '2027-01-09T08:00:00.000Z' };

  expect(searchFavorites([unused, used], '')).toEqual([used, unused]);
});

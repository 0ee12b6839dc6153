import { buildMealItem } from '../testing/recordBuilders';
import { buildItemHistory, searchItemHistory } from './itemHistory';

function searchNames(loggedNames: string[], query: string) {
  const items = loggedNames.map((name) => buildMealItem({ name }));
  const history = buildItemHistory([
    { meals: [{ items, updatedAt: '2027-01-10T08:00:00Z' }] },
  ]);
  return searchItemHistory(history, query, 3).map((item) => item.name);
}

describe('searchItemHistory', () => {
  it.each([
    ['creme', ['Crème brûlée']],
    ['CRÈME', ['Crème brûlée']],
    ['egg toast', ['Toast with egg']],
    [' ', []],
  ])('finds for %j %j', (query, expected) => {
    expect(searchNames(['Crème brûlée', 'Toast with egg'], query)).toEqual(expected);
  });

  it('ranks the exact name, then word prefixes, then substrings', () => {
    const actual = searchNames(['Veggie', 'Veggie', 'Fried egg', 'Egg'], 'egg');
    expect(actual).toEqual(['Egg', 'Fried egg', 'Veggie']);
  });

  it('ranks equal matches by frequency, up to the limit', () => {
    const actual = searchNames(['Bagel', 'Bacon', 'Basil', 'Banana', 'Banana'], 'ba');
    expect(actual).toEqual(['Banana', 'Bagel', 'Bacon']);
  });

  it('returns the values of the latest correction, in whichever month', () => {
    const expected = buildMealItem({ name: 'egg', kcal: 160 });
    const history = buildItemHistory([
      { meals: [{ items: [buildMealItem()], updatedAt: '2027-01-02T08:00:00Z' }] },
      { meals: [{ items: [expected], updatedAt: '2027-01-09T08:00:00Z' }] },
      { meals: [{ items: [buildMealItem()], updatedAt: '2026-11-02T08:00:00Z' }] },
    ]);
    expect(searchItemHistory(history, 'eg', 3)).toEqual([expected]);
  });
});

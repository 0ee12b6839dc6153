import { common } from './common';

type NamedItems = readonly { name: string }[];

/** In a list, the suffix of "White rice, cooked" would read as another item. */
const PREPARATION_SUFFIX =
  /, (?:cooked|raw|dry|baked|boiled|fried|grilled|roasted|steamed|black|\d%)$/;

// Only an ordinary capitalized name is lowered: "Big Mac" and "BLT" keep their case.
function toMidSentenceCase(name: string): string {
  const tail = name.slice(1);
  return tail === tail.toLowerCase() ? name.toLowerCase() : name;
}

function listItemNames(items: NamedItems): string[] {
  return items
    .map(({ name }) => (items.length > 1 ? name.replace(PREPARATION_SUFFIX, '') : name))
    .map((name, index) => (index === 0 ? name : toMidSentenceCase(name)));
}

/** Returns "Egg, toast, latte". */
export function formatItemNames(items: NamedItems): string {
  return listItemNames(items).join(', ');
}

/** Returns the favorite's name if there is one, or else "Egg, toast and latte". */
export function formatMealTitle(items: NamedItems, favoriteName?: string): string {
  if (favoriteName) return favoriteName;
  const names = listItemNames(items);
  const lastName = names.pop() ?? '';
  return names.length > 0 ? common.joinLast(names.join(', '), lastName) : lastName;
}

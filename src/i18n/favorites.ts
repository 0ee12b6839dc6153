export const favoritesStrings = {
  title: 'Favorites',
  pickerTitle: 'Pick a favorite',
  search: 'Search by meal or food',
  recentlyUsed: 'Recently used',
  results: 'Results',
  tapToLog: 'Tap to log',
  log: (name: string, kcal: string) => `Log ${name}, ${kcal}`,
  options: (name: string) => `Options for ${name}`,
  rename: 'Rename',
  renameTitle: 'Rename favorite',
  deleted: (name: string) => `${name} deleted`,
  empty: {
    title: 'No favorites yet',
    message: 'Tap the star on any meal, and you can log it again in one tap.',
    action: 'Add a meal',
    pickerAction: 'Describe a meal',
  },
  noResults: {
    title: 'No favorites found',
    message: 'Try a meal’s name or a food in it.',
    action: 'Show all favorites',
  },
};

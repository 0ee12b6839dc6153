export const journalStrings = {
  title: 'Journal',
  favorites: 'Favorites',
  search: 'Search your meals',
  filter: 'Filter by meal type',
  allTypes: 'All',
  empty: {
    title: 'Your journal is empty',
    message: 'Every meal you log shows up here.',
    action: 'Add a meal',
  },
  noResults: {
    title: 'No meals found',
    message: 'Try another word or meal type.',
    action: 'Show all meals',
  },
};

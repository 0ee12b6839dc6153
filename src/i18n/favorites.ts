export const favoritesStrings = {};

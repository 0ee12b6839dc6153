export const syncStrings = {};

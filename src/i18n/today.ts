export const todayStrings = {};

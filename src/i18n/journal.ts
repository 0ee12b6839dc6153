export const journalStrings = {};

export const deviceStrings = {};

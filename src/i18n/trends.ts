export const trendsStrings = {};

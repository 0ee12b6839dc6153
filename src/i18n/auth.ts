export const authStrings = {};

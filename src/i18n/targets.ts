export const targetsStrings = {};

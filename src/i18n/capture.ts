export const captureStrings = {};

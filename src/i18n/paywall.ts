export const paywallStrings = {};

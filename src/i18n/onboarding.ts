export const onboardingStrings = {};

export const weightStrings = {};

export const deviceStrings = {
  reminderChannel: 'Daily reminder',
  reminderTitle: 'What did you eat today?',
  reminderBody: 'A few words are enough to keep your journal up to date.',
};

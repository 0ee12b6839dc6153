export const todayStrings = {
  pickDay: 'Pick a day',
  showDay: 'Show day',
  backToToday: 'Back to today',
  week: 'Days of the week',
  nothingLogged: 'nothing logged',
  kcalLeft: 'kcal left',
  kcalOver: 'kcal over',
  kcalEaten: 'kcal eaten',
  ofTarget: (target: string) => `of ${target}`,
  setTargets: 'Set targets',
  empty: {
    title: 'Nothing logged yet',
    message: 'Type it, say it or snap it.\nWe’ll work out the numbers.',
    action: 'Add a meal',
  },
  sessionExpired: {
    message: 'Sign in again to keep syncing. Your journal is safe on this phone.',
    action: 'Sign in',
  },
};

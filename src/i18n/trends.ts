const formatDayCount = (count: number) => (count === 1 ? '1 day' : `${count} days`);

export const trendsStrings = {
  title: 'Trends',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  weekRange: (start: string, end: string) => `${start} – ${end}`,
  showCurrentWeek: (range: string) => `${range}. Go to this week`,
  empty: {
    title: 'Log meals to see trends',
    message: 'Nothing was logged in this week.',
    currentWeekMessage: 'Your week takes shape here, one meal at a time.',
    action: 'Add a meal',
  },
  calories: {
    title: 'Calories',
    perDay: 'kcal a day',
    loggedDays: (count: number) => `${count} of 7 days logged`,
    target: (kcal: string) => `Target ${kcal}`,
    more: (kcal: string) => `${kcal} more than the week before`,
    less: (kcal: string) => `${kcal} less than the week before`,
    same: 'Same as the week before',
    unfinished: (change: string) => `${change}, so far`,
    nothingLogged: 'Nothing logged',
    openDay: 'Open day',
    describeChart: (average: string, target: string | undefined) =>
      `Calories by day. Average ${average}${target ? `, target ${target}` : ''}.`,
  },
  macros: 'Average macros',
  weightEmpty: 'Add your weight to follow it here.',
  weightEmptyBefore: 'Your first weight came after this week.',
  expenditure: {
    title: 'Measured daily burn',
    period: 'Last 28 days',
    explainSteady: (intake: string, dayCount: number) =>
      `You ate ${intake} a day over ${dayCount} logged days, and your weight trend held steady.`,
    explainChange: (intake: string, dayCount: number, isLoss: boolean, weight: string) =>
      `You ate ${intake} a day over ${dayCount} logged days, and your weight trend ${isLoss ? 'fell' : 'rose'} ${weight} a week.`,
    margin: (kcal: string) => `Give or take ${kcal}. This never changes your targets.`,
    partialDays: (count: number) =>
      `We left out ${formatDayCount(count)} that looked partly logged.`,
    intro: 'Mealjot can work out what you burn from your meals and your weight.',
    loggedDays: 'Fully logged days before today',
    weightSpan: 'Days from first to last weigh-in',
    progress: (count: number, required: number) => `${count} of ${required}`,
    implausible:
      'Your meals and weights don’t add up to a likely figure. Check your recent weights for a typo.',
  },
};

export const weightStrings = {
  title: 'Weight',
  latest: 'Latest',
  history: 'History',
  add: 'Add weight',
  edit: 'Edit weight',
  delete: 'Delete entry',
  deleted: 'Weight deleted',
  fieldLabel: (unit: string) => `Weight (${unit})`,
  invalid: (min: string, max: string, unit: string) =>
    `Enter a weight from ${min} to ${max} ${unit}.`,
  futureDate: 'Choose today or an earlier date.',
  replaces: (weight: string) => `This replaces the ${weight} you entered for that day.`,
  empty: {
    title: 'No weights yet',
    message: 'Weigh in now and then, and your trend appears here.',
  },
  rangeLabel: 'Period shown',
  ranges: { quarter: '3 months', year: '1 year', all: 'All' },
  changeOver: (change: string, duration: string) => `${change} in ${duration}`,
  days: (count: number) => (count === 1 ? '1 day' : `${count} days`),
  weeks: (count: number) => `${count} weeks`,
  months: (count: number) => `${count} months`,
  years: (count: number) => `${count} years`,
  chart: {
    describeEntry: (weight: string, date: string) => `${weight} on ${date}`,
    describeSingle: (entry: string) => `Weight chart with 1 entry: ${entry}.`,
    describeMany: (count: string, first: string, last: string, trend: string) =>
      `Weight chart with ${count} entries, from ${first} to ${last}. The trend ends at ${trend}.`,
  },
};

export const exportStrings = {
  title: 'Export',
  formatTitle: 'Format',
  formats: {
    pdf: { label: 'PDF report', description: 'To read, print or show a dietitian' },
    csv: { label: 'CSV spreadsheet', description: 'One row for each food' },
  },
  rangeTitle: 'Dates',
  presets: {
    week: '7 days',
    month: '30 days',
    quarter: '90 days',
    year: '1 year',
    all: 'All time',
  },
  custom: 'Custom',
  rangeEnds: { start: 'From', end: 'To' },
  mealCount: (count: number, text: string) => (count === 1 ? '1 meal' : `${text} meals`),
  weightCount: (count: number, text: string) =>
    count === 1 ? '1 weight' : `${text} weights`,
  empty: 'No entries in this range',
  longReport: 'A report this long can take a few minutes. A CSV is much quicker.',
  actions: { pdf: 'Export PDF', csv: 'Export CSV' },
  failed:
    'Couldn’t create the file. Check that this phone has free space, or try fewer days.',
};

import { useMutation } from '@tanstack/react-query';

import type { DateRange } from '../../export/dateRange';
import { createJournalCsv } from '../../export/journalCsv';
import { createReportHtml } from '../../export/reportHtml';
import { useServices } from '../../services/ServicesContext';
import {
  useMealsInRange,
  usePreferences,
  useTargets,
  useWeights,
} from '../../store/journalHooks';

export type ExportFormat = 'pdf' | 'csv';

const waitForNextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** The entries that `format` includes for `range`, and the action that shares the file. */
export function useExport(format: ExportFormat, range: DateRange) {
  const { documents, locale } = useServices();
  const { meals, isLoaded: areMealsLoaded } = useMealsInRange(range.start, range.end);
  const allWeights = useWeights();
  const targets = useTargets();
  const { units } = usePreferences();
  const weights =
    format === 'pdf'
      ? allWeights.filter(({ date }) => date >= range.start && date <= range.end)
      : [];

  const sharing = useMutation({
    async mutationFn() {
      // Lets the spinner appear before a long journal occupies the JavaScript thread.
      await waitForNextFrame();
      const fileName = `mealjot-${range.start}-to-${range.end}.${format}`;
      if (format === 'csv') return documents.shareCsv(fileName, createJournalCsv(meals));
      const html = createReportHtml({ range, meals, weights, targets, units, locale });
      return documents.sharePdf(fileName, html);
    },
  });

  return {
    mealCount: meals.length,
    weightCount: weights.length,
    areMealsLoaded,
    sharing,
  };
}

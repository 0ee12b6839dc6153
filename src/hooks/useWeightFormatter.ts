import { useMemo } from 'react';

import { createWeightFormatter, type WeightFormatter } from '../domain/units';
import { useServices } from '../services/ServicesContext';
import { usePreferences } from '../store/journalHooks';

/** Formats weights in the user's units and the phone's locale. */
export function useWeightFormatter(): WeightFormatter {
  const { languageTag } = useServices().locale;
  const { units } = usePreferences();
  return useMemo(() => createWeightFormatter(units, languageTag), [units, languageTag]);
}

import type { Meal, Targets, UnitSystem, WeightEntry } from '../domain/records';
import type { FormatterLocale } from '../i18n/formatters';
import type { DateRange } from './dateRange';

/** `meals` and `weights` lie within `range`, oldest first. */
export interface ReportData {
  range: DateRange;
  meals: readonly Meal[];
  weights: readonly WeightEntry[];
  targets: Targets;
  units: UnitSystem;
  locale: FormatterLocale;
}

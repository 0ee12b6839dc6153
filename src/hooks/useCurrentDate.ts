import { toLocalDate, type LocalDate } from '../domain/dates';
import { useClockValue } from './useClockValue';

/** Returns today's date, and re-renders when it changes. */
export function useCurrentDate(): LocalDate {
  return useClockValue(() => toLocalDate(new Date()));
}

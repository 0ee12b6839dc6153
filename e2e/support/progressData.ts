import { addDays } from '../../src/domain/dates';
import { getWeightId } from '../../src/domain/ids';

export const COMPLETE_PROFILE = {
  sex: 'female',
  heightCm: 165,
  activity: 'light',
  pregnantOrBreastfeeding: false,
};

/** Counts back from today in UTC, which is the time zone of the test browser. */
export function getPastDate(daysAgo: number): string {
  return addDays(new Date().toISOString().slice(0, 10), -daysAgo);
}

export function buildWeightRecord(daysAgo: number, kg: number) {
  const date = getPastDate(daysAgo);
  return { id: getWeightId(date), date, kg };
}

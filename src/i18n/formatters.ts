import {
  addDays,
  getClockTime,
  type ClockTime,
  type LocalDate,
  type MealTime,
} from '../domain/dates';
import { common } from './common';

export interface FormatterLocale {
  languageTag: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  /** Thursday, January 14 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thursday, January 14, 2027 */
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Thu, Jan 14 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thu, Jan 14, 2027 */
  mediumWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 14 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 14, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type Formatters = ReturnType<typeof createFormatters>;

// Constructing an Intl formatter costs far more than using one.
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

export function createFormatters({ languageTag, uses24HourClock }: FormatterLocale) {
  const getNumberFormat = memoize(
    (fractionDigits: number) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  const formatNumber = (value: number, fractionDigits = 0) =>
    getNumberFormat(fractionDigits).format(value);
  const formatDate = (date: LocalDate, style: DateStyle) =>
    getDateFormat(style).format(new Date(date));
  const formatTime = ({ hour, minute }: ClockTime) =>
    timeFormat.format(Date.UTC(2000, 0, 1, hour, minute));

  /** Returns "Today", "Yesterday" or the date, with its year when that differs. */
  function formatRelativeDate(date: LocalDate, currentDate: LocalDate): string {
    if (date === currentDate) return common.today;
    if (date === addDays(currentDate, -1)) return common.yesterday;
    const isSameYear = date.slice(0, 4) === currentDate.slice(0, 4);
    return formatDate(date, isSameYear ? 'medium' : 'mediumWithYear');
  }

  return {
    formatNumber,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatKcal: (kcal: number) => common.withKcal(formatNumber(kcal)),
    formatGrams: (grams: number) => common.withGrams(formatNumber(grams)),
    formatMealTime: (mealTime: MealTime) => formatTime(getClockTime(mealTime)),
  };
}

/**
 * Calendar arithmetic on local dates (`YYYY-MM-DD`). It runs in UTC, so neither the
 * phone's time zone nor a daylight-saving change affects the result.
 */
export type LocalDate = string;

/** The instant of a meal, with the calendar day and UTC offset where it was eaten. */
export interface MealTime {
  eatenAt: string;
  localDate: LocalDate;
  utcOffsetMinutes: number;
}

export interface ClockTime {
  hour: number;
  minute: number;
}

export const DAYS_PER_WEEK = 7;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

function formatUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the calendar day of `instant` in the phone's current time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatUtcDate(instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE);
}

/** Returns the instant of `time` on `date` in the phone's current time zone. */
export function toInstant(
  date: LocalDate,
  time: ClockTime = { hour: 12, minute: 0 },
): Date {
  const utcDate = new Date(date);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    time.hour,
    time.minute,
  );
}

/** Returns the last minute of `date`, the upper bound of a picker that allows that day. */
export function getEndOfDay(date: LocalDate): Date {
  return toInstant(date, { hour: 23, minute: 59 });
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns `end` minus `start` in days. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

/** Lists the dates from `start` to `end`, both included. */
export function listDates(start: LocalDate, end: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

/** `firstWeekday` counts from Sunday (0) to Saturday (6). */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const weekday = new Date(date).getUTCDay();
  return addDays(date, -((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function createMealTime(instant: Date): MealTime {
  return {
    eatenAt: instant.toISOString(),
    localDate: toLocalDate(instant),
    // Subtraction avoids the negative zero that negation yields in UTC.
    utcOffsetMinutes: 0 - instant.getTimezoneOffset(),
  };
}

/** Returns the clock time of `instant` in the phone's current time zone. */
export function toClockTime(instant: Date): ClockTime {
  return { hour: instant.getHours(), minute: instant.getMinutes() };
}

/** Returns the time that the clock showed where the meal was eaten. */
export function getClockTime(mealTime: Omit<MealTime, 'localDate'>): ClockTime {
  const shifted = new Date(
    Date.parse(mealTime.eatenAt) + mealTime.utcOffsetMinutes * MS_PER_MINUTE,
  );
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

/** Returns `HH:mm`. */
export function serializeClockTime({ hour, minute }: ClockTime): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Parses `HH:mm`. */
export function parseClockTime(text: string): ClockTime {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) };
}

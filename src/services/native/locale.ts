import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../device';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    // expo-localization numbers the weekdays from 1.
    firstWeekday: ((firstWeekday ?? Weekday.MONDAY) - 1) as DeviceLocale['firstWeekday'],
    uses24HourClock: uses24hourClock ?? false,
    defaultUnits: measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}

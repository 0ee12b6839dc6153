import { createFormatters, type Formatters } from '../i18n/formatters';
import type { DeviceLocale } from '../services/device';
import { useServices } from '../services/ServicesContext';

const formattersByLocale = new WeakMap<DeviceLocale, Formatters>();

function getFormatters(locale: DeviceLocale): Formatters {
  const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale);
}

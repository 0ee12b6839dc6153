import { createFormatters, type Formatters } from '../i18n/formatters';
import { useServices } from '../services/ServicesContext';
import { memoizeByReference } from '../domain/memoize';

const getFormatters = memoizeByReference(createFormatters);

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale);
}

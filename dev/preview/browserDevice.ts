import type {
  DeviceLocale,
  Documents,
  Network,
  SystemSettings,
} from '../../src/services/device';
import { createObservableValue } from '../../src/services/observableValue';
import { useDevMenu } from '../menu/devMenuStore';

export function createBrowserNetwork(): Network {
  const isOnline = createObservableValue(navigator.onLine);
  window.addEventListener('online', () => isOnline.set(true));
  window.addEventListener('offline', () => isOnline.set(false));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}

/** Firefox lacks `getWeekInfo`. `firstDay` runs from 1 (Monday) to 7 (Sunday). */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function readBrowserLocale(): DeviceLocale {
  // A POSIX system locale is reported as "en-US@posix", which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const firstDay = locale.getWeekInfo?.().firstDay ?? 1;
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return {
    languageTag,
    firstWeekday: (firstDay % 7) as DeviceLocale['firstWeekday'],
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
    // Browsers do not report a measurement system.
    defaultUnits: 'metric',
  };
}

const createBlobUrl = (content: string, type: string) =>
  URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));

export const browserDocuments: Documents = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = createBlobUrl(content, 'text/csv');
    link.download = fileName;
    link.click();
  },
  async sharePdf(_fileName, html) {
    const reportWindow = window.open(createBlobUrl(html, 'text/html'));
    if (!reportWindow) throw new Error('The browser blocked the report window');
    reportWindow.addEventListener('load', () => reportWindow.print());
  },
  // A download belongs to the user; the preview keeps no copy.
  clear: async () => {},
};

export const browserSystemSettings: SystemSettings = {
  // The preview's permissions are switched in the dev menu.
  openSettings: async () => useDevMenu.setState({ isOpen: true }),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  setColorScheme(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};

import type {
  AppLifecycle,
  Documents,
  Network,
  SystemSettings,
  Widget,
} from '../../src/services/device';
import { createObservableValue } from '../../src/services/observableValue';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { get, set, subscribe } = createObservableValue(true);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { get, set, subscribe } = createObservableValue(true);
  return { isForeground: get, setForeground: set, subscribe };
}

export interface FakeWidget extends Widget {
  getSnapshot(): string | null;
}

export function createFakeWidget(): FakeWidget {
  const { get, set } = createObservableValue<string | null>(null);
  return { getSnapshot: get, writeSnapshot: set, clearSnapshot: () => set(null) };
}

export interface FakeDocuments extends Documents {
  /** `content` is the CSV text, or the HTML of a PDF. */
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeDocuments(): FakeDocuments {
  const sharedFiles: FakeDocuments['sharedFiles'] = [];
  const shareFile = async (fileName: string, content: string) => {
    sharedFiles.push({ fileName, content });
  };
  return {
    sharedFiles,
    shareCsv: shareFile,
    sharePdf: shareFile,
    clear: async () => void sharedFiles.splice(0),
  };
}

export interface FakeSystemSettings extends SystemSettings {
  /** `openSettings` records `app-settings:`. */
  openedUrls: string[];
  getColorScheme(): 'system' | 'light' | 'dark';
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedUrls: string[] = [];
  const colorScheme = createObservableValue<'system' | 'light' | 'dark'>('system');
  return {
    openedUrls,
    openSettings: async () => void openedUrls.push('app-settings:'),
    openUrl: async (url) => void openedUrls.push(url),
    getColorScheme: colorScheme.get,
    setColorScheme: colorScheme.set,
  };
}

import type { Page } from '@playwright/test';

/** Writes straight to the preview's storage, behind the running app. */
export function writeStoredValue(page: Page, key: string, value: string): Promise<void> {
  return page.evaluate(
    (entry) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { key, value },
  );
}

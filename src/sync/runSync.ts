import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './syncContext';

/**
 * One sync run. It pulls before it pushes, so that the device learns of a wrong clock or
 * a restored server before it sends anything. It can be interrupted at any point.
 */
export async function runSync(context: SyncContext): Promise<void> {
  const { journal } = context;
  // A pulled meal may have moved out of any month, and any month may hold pending meals.
  await journal.loadPartitions();
  // Correcting the clock can reorder versions, so no outdated copy may remain stored.
  await journal.readState();

  await pullChanges(context);
  if (!journal.store.getState().progress.hasCompletedFirstDownload) {
    await journal.update(() => ({ progress: { hasCompletedFirstDownload: true } }));
  }

  await pushChanges(context);
  const lastSyncedAt = new Date(journal.options.getDeviceTimeMs()).toISOString();
  await journal.update(() => ({ progress: { lastSyncedAt } }));
}

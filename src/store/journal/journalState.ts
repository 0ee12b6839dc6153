import { z } from 'zod';

import type { Partitions } from './partitions';

export const syncProgressSchema = z.object({
  deviceId: z.string(),
  cursor: z.string().optional(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
  hasCompletedFirstDownload: z.boolean(),
  /** Set when a corrupt partition was discarded, until the cursor has been reset. */
  isFullPullRequired: z.boolean(),
  /** Discarded partitions that the user has not yet been told about. */
  corruptPartitionKeys: z.array(z.string()),
  lastSyncedAt: z.string().optional(),
});

export type SyncProgress = z.infer<typeof syncProgressSchema>;

export interface JournalState {
  partitions: Partitions;
  /** Partitions that are in storage but not yet in `partitions`, newest first. */
  unloadedKeys: readonly string[];
  /** Unloaded partitions whose last read failed. */
  unreadableKeys: readonly string[];
  progress: SyncProgress;
  /** Increases after each local edit has been written. */
  editCount: number;
}

export function createEmptyJournalState(deviceId: string): JournalState {
  return {
    partitions: {},
    unloadedKeys: [],
    unreadableKeys: [],
    progress: {
      deviceId,
      clockOffsetMs: 0,
      hasCompletedFirstDownload: false,
      isFullPullRequired: false,
      corruptPartitionKeys: [],
    },
    editCount: 0,
  };
}

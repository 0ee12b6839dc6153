import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '../../domain/ids';
import type { KeyValueStorage } from '../../services/storage';
import { decodeValue, encodeValue } from '../storageFormat';
import { getBackupKey, getJournalPrefix, getSyncProgressKey } from '../storageKeys';
import { createTaskQueue } from '../taskQueue';
import type { Entry } from './journalRecord';
import {
  createEmptyJournalState,
  syncProgressSchema,
  type JournalState,
  type SyncProgress,
} from './journalState';
import {
  addLoadedPartition,
  applyEntries,
  getMonthPartitionKey,
  getPartitionKey,
  getPartitionSchema,
  getPartitionType,
  type Partition,
} from './partitions';

const RECENT_PERIOD_MS = 31 * 24 * 60 * 60 * 1000;

interface JournalOptions {
  storage: KeyValueStorage;
  accountId: string;
  getDeviceTimeMs: () => number;
}

export interface JournalUpdate {
  entries?: readonly Entry[];
  /** Written after `entries`, so that a cursor never gets ahead of its records. */
  progress?: Partial<SyncProgress>;
}

/** One account's records, in memory and in storage. All reads and writes share a queue. */
export class Journal {
  readonly store: StoreApi<JournalState> = createStore(() =>
    createEmptyJournalState(createId()),
  );
  private readonly queue = createTaskQueue();
  /** Loaded partitions whose stored value differs from the one in memory. */
  private readonly staleKeys = new Set<string>();
  private isClosed = false;

  private constructor(readonly options: JournalOptions) {}

  /** Reads everything but older months of meals, so its cost does not grow with them. */
  static async open(options: JournalOptions): Promise<Journal> {
    const { storage, accountId, getDeviceTimeMs } = options;
    const [storageKeys, progressText] = await Promise.all([
      storage.getAllKeys(),
      storage.getItem(getSyncProgressKey(accountId)),
    ]);
    const prefix = getJournalPrefix(accountId);
    const unloadedKeys = storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .sort()
      .reverse();

    const journal = new Journal(options);
    journal.store.setState(({ progress }) => ({
      unloadedKeys,
      progress: decodeValue(progressText, syncProgressSchema) ?? progress,
    }));

    const oldestRecentKey = getMonthPartitionKey(
      new Date(getDeviceTimeMs() - RECENT_PERIOD_MS).toISOString(),
    );
    const initialKeys = unloadedKeys.filter(
      (key) => getPartitionType(key) !== 'meals' || key >= oldestRecentKey,
    );
    const texts = new Map(await storage.multiGet(initialKeys.map((key) => prefix + key)));
    for (const key of initialKeys) {
      await journal.addPartition(key, texts.get(prefix + key) ?? null);
    }
    return journal;
  }

  /** Loads one partition per task, so that saves and rendering run in between. */
  async loadPartitions(keys = this.store.getState().unloadedKeys): Promise<void> {
    const errors: unknown[] = [];
    for (const key of keys) {
      await this.enqueue(() => this.loadPartition(key)).catch((error) =>
        errors.push(error),
      );
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Resolves to the state after the queued writes, which holds only stored changes. */
  readState(): Promise<JournalState> {
    return this.enqueue(async () => {
      await this.writeStalePartitions();
      return this.store.getState();
    });
  }

  /**
   * Publishes and stores the update that `createUpdate` derives from the current state.
   * After a failed write the records in memory are restored and the promise rejects.
   */
  update(createUpdate: (state: JournalState) => JournalUpdate): Promise<void> {
    return this.enqueue(async () => {
      const { entries = [], progress } = createUpdate(this.store.getState());
      if (entries.length > 0) await this.writeEntries(entries);
      if (progress) await this.writeProgress(progress);
    });
  }

  /** Waits for the queued tasks and refuses later ones. */
  close(): Promise<void> {
    return this.queue(() => {
      this.isClosed = true;
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue(() => {
      if (this.isClosed) throw new Error('journal is closed');
      return task();
    });
  }

  private getStorageKey(partitionKey: string): string {
    return getJournalPrefix(this.options.accountId) + partitionKey;
  }

  private async loadPartition(key: string): Promise<void> {
    if (!this.store.getState().unloadedKeys.includes(key)) return;
    try {
      await this.addPartition(
        key,
        await this.options.storage.getItem(this.getStorageKey(key)),
      );
    } catch (error) {
      const { unreadableKeys } = this.store.getState();
      if (!unreadableKeys.includes(key)) {
        this.store.setState({ unreadableKeys: [...unreadableKeys, key] });
      }
      throw error;
    }
  }

  private async addPartition(key: string, text: string | null): Promise<void> {
    const records = decodeValue(text, getPartitionSchema(key));
    if (!records) await this.discardCorruptPartition(key, text ?? '');

    const state = this.store.getState();
    const { partitions, staleKeys } = addLoadedPartition(
      state.partitions,
      key,
      records ?? [],
    );
    staleKeys.forEach((staleKey) => this.staleKeys.add(staleKey));
    this.store.setState({
      partitions,
      unloadedKeys: state.unloadedKeys.filter((otherKey) => otherKey !== key),
      unreadableKeys: state.unreadableKeys.filter((otherKey) => otherKey !== key),
    });
  }

  private async discardCorruptPartition(key: string, text: string): Promise<void> {
    const { storage, accountId, getDeviceTimeMs } = this.options;
    const { corruptPartitionKeys } = this.store.getState().progress;
    await storage.setItem(getBackupKey(accountId, key, getDeviceTimeMs()), text);
    await this.writeProgress({
      isFullPullRequired: true,
      corruptPartitionKeys: [...new Set([...corruptPartitionKeys, key])],
    });
    await storage.removeItem(this.getStorageKey(key));
  }

  private async writeEntries(entries: readonly Entry[]): Promise<void> {
    // Writing a partition that was never read would overwrite its stored records.
    for (const key of new Set(entries.map(getPartitionKey)))
      await this.loadPartition(key);

    const { partitions } = this.store.getState();
    const { upserted, pruned } = applyEntries(partitions, entries);
    this.store.setState({ partitions: { ...partitions, ...upserted, ...pruned } });
    try {
      for (const [key, partition] of Object.entries(upserted)) {
        await this.writePartition(key, partition);
      }
    } catch (error) {
      this.store.setState({ partitions });
      Object.keys(upserted).forEach((key) => this.staleKeys.add(key));
      throw error;
    }

    // A moved meal leaves its old month only now that the new month is stored. If this
    // write fails, the update still holds: loading keeps the later copy.
    Object.keys(pruned).forEach((key) => this.staleKeys.add(key));
    await this.writeStalePartitions().catch(() => undefined);
  }

  private async writeStalePartitions(): Promise<void> {
    for (const key of this.staleKeys) {
      await this.writePartition(key, this.store.getState().partitions[key] ?? []);
    }
  }

  private async writePartition(key: string, partition: Partition): Promise<void> {
    await this.options.storage.setItem(this.getStorageKey(key), encodeValue(partition));
    this.staleKeys.delete(key);
  }

  private async writeProgress(changes: Partial<SyncProgress>): Promise<void> {
    const { storage, accountId } = this.options;
    const progress = { ...this.store.getState().progress, ...changes };
    await storage.setItem(getSyncProgressKey(accountId), encodeValue(progress));
    this.store.setState({ progress });
  }
}

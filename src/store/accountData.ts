import type { Services } from '../services/services';
import type { KeyValueStorage } from '../services/storage';
import { AccountStorage } from './AccountStorage';
import { Journal } from './journal/Journal';
import { getAccountPrefix, getSyncProgressKey } from './storageKeys';

export type AccountDataServices = Pick<Services, 'storage' | 'photoFiles' | 'documents'>;

/** Everything that the device holds for one account. */
export interface AccountData {
  journal: Journal;
  storage: AccountStorage;
}

export async function openAccountData(
  storage: KeyValueStorage,
  accountId: string,
  getDeviceTimeMs: () => number,
): Promise<AccountData> {
  return {
    journal: await Journal.open({ storage, accountId, getDeviceTimeMs }),
    storage: new AccountStorage(storage, accountId),
  };
}

export async function closeAccountData(accountData?: AccountData): Promise<void> {
  await Promise.all([accountData?.journal.close(), accountData?.storage.close()]);
}

export async function removeAccountData(
  { storage, photoFiles, documents }: AccountDataServices,
  accountId: string,
): Promise<void> {
  // The cursor goes first, so that an interrupted removal leads to a full download.
  await storage.removeItem(getSyncProgressKey(accountId));
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(getAccountPrefix(accountId))),
  );
  await photoFiles.clear();
  await documents.clear();
}

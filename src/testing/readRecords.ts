import type { Stores } from '../store/createStores';
import { listPartitions } from '../store/journal/partitions';
import {
  listWeights,
  selectRecord,
  selectUnsyncedEntries,
} from '../store/journal/selectors';
import { getOpenJournal } from './createTestStores';

/** Reads the signed-in account's records other than meals and favorites. */
export function readRecords(stores: Stores) {
  const state = getOpenJournal(stores).store.getState();
  return {
    profile: selectRecord(state, 'profiles'),
    targets: selectRecord(state, 'targets'),
    preferences: selectRecord(state, 'preferences'),
    weights: listWeights(listPartitions(state.partitions, 'weights')),
    pendingRecordCount: selectUnsyncedEntries(state).length,
  };
}

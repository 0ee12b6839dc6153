import type { Journal } from '../store/journal/Journal';
import type { JournalRecord } from '../store/journal/journalRecord';
import { selectUnsyncedEntries } from '../store/journal/selectors';

/** The server rejects an `updatedAt` that is further ahead of its own time. */
const MAX_SKEW_MS = 5 * 60 * 1000;

/** The device times between which the server read its clock. */
export interface RoundTrip {
  sentAtMs: number;
  receivedAtMs: number;
}

export async function measureRoundTrip<Response>(
  journal: Journal,
  sendRequest: () => Promise<Response>,
): Promise<{ response: Response; roundTrip: RoundTrip }> {
  const sentAtMs = journal.options.getDeviceTimeMs();
  const response = await sendRequest();
  return {
    response,
    roundTrip: { sentAtMs, receivedAtMs: journal.options.getDeviceTimeMs() },
  };
}

/** Changes `offsetMs` no more than the round trip proves, so latency never shifts it. */
export function adjustClockOffset(
  offsetMs: number,
  serverTimeMs: number,
  trip: RoundTrip,
) {
  return Math.max(
    Math.min(offsetMs, serverTimeMs - trip.sentAtMs),
    serverTimeMs - trip.receivedAtMs,
  );
}

/**
 * Moves an edit from the future to the time when it was made. It stays later than each
 * version it replaces that the server may hold, or it would lose to that version.
 */
function correctTimestamp(record: JournalRecord, shiftMs: number, serverNowMs: number) {
  const priorUpdatedAts = (record.priorUpdatedAts ?? []).filter(
    (timestamp) => Date.parse(timestamp) <= serverNowMs + MAX_SKEW_MS,
  );
  const correctedMs = Math.max(
    Math.min(Date.parse(record.updatedAt) + shiftMs, serverNowMs),
    ...priorUpdatedAts.map((timestamp) => Date.parse(timestamp) + 1),
  );
  const updatedAt = new Date(correctedMs).toISOString();
  return {
    ...record,
    updatedAt,
    priorUpdatedAts,
    deletedAt: record.deletedAt && updatedAt,
  };
}

/** Stores the clock offset, and corrects the edits that the server would reject. */
export function synchronizeClock(journal: Journal, serverTime: string, trip: RoundTrip) {
  return journal.update((state) => {
    const previousOffsetMs = state.progress.clockOffsetMs;
    const clockOffsetMs = adjustClockOffset(
      previousOffsetMs,
      Date.parse(serverTime),
      trip,
    );
    const shiftMs = clockOffsetMs - previousOffsetMs;
    const serverNowMs = trip.receivedAtMs + clockOffsetMs;
    return {
      entries: selectUnsyncedEntries(state)
        .filter(({ record }) => Date.parse(record.updatedAt) > serverNowMs + MAX_SKEW_MS)
        .map(({ type, record }) => ({
          type,
          record: correctTimestamp(record, shiftMs, serverNowMs),
        })),
      progress: shiftMs === 0 ? undefined : { clockOffsetMs },
    };
  });
}

import type { Entry } from '../../src/store/journal/journalRecord';

/** Beyond this, a timestamp is one that the engine corrects, so it orders nothing. */
const MAX_TRUSTED_SKEW_MS = 4.5 * 60 * 1000;

interface Edit {
  /** Identifies the edit from a record's content. All deletions share `deleted`. */
  marker: string;
  /** Undefined when the device's clock was too far ahead. */
  trustedTimeMs?: number;
  /** The marker of the version that the device showed when the edit was made. */
  replacedMarker?: string;
  /** False when the save failed, in which case it may or may not take effect. */
  isSaved: boolean;
}

/** Records every edit independently of the engine, and judges the final journal. */
export class EditLog {
  private readonly editsByKey = new Map<string, Edit[]>();

  addEdit(key: string, edit: Omit<Edit, 'trustedTimeMs'>, updatedAt?: string): void {
    const timeMs = updatedAt ? Date.parse(updatedAt) : Infinity;
    const trustedTimeMs = timeMs < Date.now() + MAX_TRUSTED_SKEW_MS ? timeMs : undefined;
    this.editsByKey.set(key, [
      ...(this.editsByKey.get(key) ?? []),
      { ...edit, trustedTimeMs },
    ]);
  }

  /** Lists each record whose final version lost a saved edit to an earlier one. */
  findLostEdits(finalMarkers: Map<string, string>): string[] {
    return [...this.editsByKey].flatMap(([key, edits]) => {
      const finalMarker = finalMarkers.get(key);
      const savedEdits = edits.filter((edit) => edit.isSaved);
      if (!finalMarker) return savedEdits.length > 0 ? [`${key} is missing`] : [];

      const isValidWinner = (winner: Edit) =>
        winner.marker === finalMarker &&
        !savedEdits.some((edit) => isLater(edit, winner));
      return edits.some(isValidWinner) ? [] : [`${key} ended as outdated ${finalMarker}`];
    });
  }
}

function isLater(edit: Edit, other: Edit): boolean {
  if (other.marker !== 'deleted' && edit.replacedMarker === other.marker) return true;
  if (edit.trustedTimeMs === undefined || other.trustedTimeMs === undefined) return false;
  return edit.trustedTimeMs > other.trustedTimeMs;
}

export function getEntryKey({ type, record }: Entry): string {
  return `${type}/${record.id}`;
}

/** Each simulated edit writes a unique number into one field of its record. */
export function readMarker({ record }: Entry): string {
  if (record.deletedAt) return 'deleted';
  const { sourceText, name, kg, kcal } = record as Partial<
    Record<'sourceText' | 'name' | 'kg' | 'kcal', string | number>
  >;
  return String(sourceText ?? name ?? kg ?? kcal);
}

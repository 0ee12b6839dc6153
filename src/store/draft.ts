import { useMemo } from 'react';

import type { LocalDate } from '../domain/dates';
import { mealDraftSchema, resumeDraft, type MealDraft } from '../domain/mealDraft';
import { defineAccountValue, useAccountStorage, useAccountValue } from './accountValue';

const DRAFT = defineAccountValue('draft', mealDraftSchema);

/** The account's unsaved meal. It stays on this device and survives a restart. */
export function useDraft(): MealDraft | undefined {
  return useAccountValue(DRAFT).value;
}

/** Changes show at once. After `onWriteError`, the draft remains in memory only. */
export function useDraftActions(onWriteError: (error: unknown) => void) {
  const storage = useAccountStorage();
  return useMemo(() => {
    function writeDraft(draft: MealDraft | undefined): void {
      storage.write(DRAFT, draft).catch(onWriteError);
    }
    return {
      /** Rejects, and writes nothing, when the stored draft cannot be read. */
      async openDraft(date: LocalDate | undefined) {
        writeDraft(resumeDraft(await storage.read(DRAFT), date, new Date()));
      },
      updateDraft(getChanges: (draft: MealDraft) => Partial<MealDraft>) {
        const draft = storage.getCached(DRAFT);
        if (draft) writeDraft({ ...draft, ...getChanges(draft), editedAtMs: Date.now() });
      },
      replaceDraft: writeDraft,
    };
  }, [storage, onWriteError]);
}

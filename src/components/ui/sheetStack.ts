import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useSheetStack = create(() => ({ sheetIds: [] as string[], closeCount: 0 }));

export function useHasOpenSheet(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}

/** Returns how many times a sheet has closed. */
export function useSheetCloseCount(): number {
  return useSheetStack(({ closeCount }) => closeCount);
}

/** Registers a sheet while `isVisible`, and reports whether a later one covers it. */
export function useIsSheetCovered(isVisible: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isVisible) return;
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds, closeCount }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
        closeCount: closeCount + 1,
      }));
  }, [sheetId, isVisible]);
  return useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

import { useEffect } from 'react';
import { create } from 'zustand';

const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers an open sheet, and reports whether a later one covers it. */
export function useIsSheetCovered(sheetId: string): boolean {
  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

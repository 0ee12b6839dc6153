import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers a sheet while `isVisible`, and reports whether a later one covers it. */
export function useIsSheetCovered(isVisible: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isVisible) return;
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId, isVisible]);
  return useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { toLocalDate, type LocalDate } from '../domain/dates';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useAppNavigation } from './routes';

/** Without a date, the Today tab follows the current day past midnight. */
type SelectedDayStore = StoreApi<{ date?: LocalDate }>;

const SelectedDayContext = createContext<SelectedDayStore | null>(null);

/**
 * Holds the day that the Today tab shows. It is not a route parameter, because changing one
 * renders every navigator again.
 */
export function SelectedDayProvider({ children }: { children: ReactNode }) {
  const [store] = useState<SelectedDayStore>(() => createStore(() => ({})));
  return <SelectedDayContext value={store}>{children}</SelectedDayContext>;
}

export function useSelectedDayStore(): SelectedDayStore {
  const store = useContext(SelectedDayContext);
  if (!store) throw new Error('useSelectedDayStore was called outside the tabs');
  return store;
}

/** The day that the Today tab shows. */
export function useSelectedDate(): LocalDate {
  const currentDate = useCurrentDate();
  return useStore(useSelectedDayStore(), (state) => state.date) ?? currentDate;
}

export function useDaySelection() {
  const store = useSelectedDayStore();
  return useCallback(
    (date: LocalDate) =>
      store.setState({ date: date === toLocalDate(new Date()) ? undefined : date }),
    [store],
  );
}

/** Returns a function that opens the Today tab on `date`. */
export function useDayNavigation() {
  const navigation = useAppNavigation();
  const selectDate = useDaySelection();
  return useCallback(
    (date: LocalDate) => {
      selectDate(date);
      navigation.navigate('Tabs', { screen: 'Today' });
    },
    [navigation, selectDate],
  );
}

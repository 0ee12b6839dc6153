import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '../domain/dates';
import { useServices } from '../services/ServicesContext';

// Polling also detects a change of time zone or clock, which a midnight timer would miss.
const POLL_INTERVAL_MS = 10_000;

const getCurrentDate = () => toLocalDate(new Date());

/** Returns today's date, and re-renders when it changes. */
export function useCurrentDate(): LocalDate {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, getCurrentDate);
}

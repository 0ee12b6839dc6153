import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

// Polling also detects a change of time zone or clock, which a timer would miss.
const POLL_INTERVAL_MS = 10_000;

/** Returns the result of `getValue`, which reads the clock, and re-renders when it changes. */
export function useClockValue<Value extends string | boolean>(
  getValue: () => Value,
): Value {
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
  return useSyncExternalStore(subscribe, getValue);
}

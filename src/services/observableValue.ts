import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from './device';

export interface ObservableValue<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

/** Holds a value and notifies listeners only when it changes. */
export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const store = createStore(() => ({ value: initialValue }));
  return {
    get: () => store.getState().value,
    set: (value) =>
      store.setState((state) => (state.value === value ? state : { value })),
    subscribe: (listener) => store.subscribe((state) => listener(state.value)),
  };
}

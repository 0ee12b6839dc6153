import { AppState } from 'react-native';

import type { AppLifecycle } from '../device';
import { createObservableValue } from '../observableValue';

/** iOS's `inactive` state (a system prompt, Control Center) counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) =>
    isForeground.set(state !== 'background'),
  );
  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}

import { useDeferredValue } from 'react';

/** True in a component's first render. An interruptible render then makes it false. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}

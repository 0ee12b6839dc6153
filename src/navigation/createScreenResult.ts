import type { useAppNavigation } from './routes';

type Navigation = ReturnType<typeof useAppNavigation>;

/** Carries one screen's result back to the screen that opened it. */
export function createScreenResult<Result>() {
  let result: Result | undefined;

  return {
    /** Called by the opened screen before it goes back. */
    set(value: Result): void {
      result = value;
    },
    /**
     * Called by the opener as it navigates. Resolves when the opener regains focus, to
     * undefined if no result was set.
     */
    waitForReturn(navigation: Navigation): Promise<Result | undefined> {
      result = undefined;
      return new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve(result);
        });
      });
    },
  };
}

import type { Page } from '@playwright/test';

import { STAND_IN_SETTINGS_KEY, type StandInSettings } from '../../dev/standInSettings';
import { encodeValue } from '../../src/store/storageFormat';
import { SESSION_KEY } from '../../src/store/storageKeys';
import type { TestUser } from './testUser';

interface InitialStorage {
  localValues: Record<string, string>;
  session?: { key: string; value: string };
}

// Runs in the page before the app, on the first load only, so a reload keeps later state.
function writeInitialStorage({ localValues, session }: InitialStorage) {
  if (localStorage.length > 0) return;
  Object.assign(localStorage, localValues);
  if (!session) return;
  const request = indexedDB.open('keyval-store');
  request.addEventListener('upgradeneeded', () =>
    request.result.createObjectStore('keyval').put(session.value, session.key),
  );
}

/** Opens the preview as a new phone, already signed in when `user` is given. */
export async function openApp(
  page: Page,
  user?: TestUser,
  standIns: Partial<StandInSettings> = {},
): Promise<void> {
  await page.addInitScript(writeInitialStorage, {
    localValues: {
      [STAND_IN_SETTINGS_KEY]: JSON.stringify({
        menuButton: 'hidden',
        safeArea: 'phone',
        ...standIns,
      }),
      ...(user && { 'mealjot.dev.token': user.token }),
    },
    session: user && {
      key: SESSION_KEY,
      value: encodeValue({ account: user.account, tokenIssuedAtMs: Date.now() }),
    },
  });
  await page.goto('/');
}

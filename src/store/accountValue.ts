import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';

import type { AccountStorage, AccountValueDefinition } from './AccountStorage';
import { useStores } from './StoreProvider';

export function defineAccountValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
): AccountValueDefinition<Value> {
  return { name, schema };
}

/** The signed-in account's storage. Its identity changes with the account. */
export function useAccountStorage(): AccountStorage {
  const storage = useStore(
    useStores().session.store,
    (state) => state.accountData?.storage,
  );
  if (!storage) throw new Error('useAccountStorage was called without an account');
  return storage;
}

export function useAccountValue<Value>(definition: AccountValueDefinition<Value>) {
  const storage = useAccountStorage();
  const { name } = definition;
  const value = useStore(storage.cache, () => storage.getCached(definition));
  const isLoaded = useStore(storage.cache, (values) => name in values);

  useEffect(() => {
    // After a failed read `isLoaded` stays false, and the next mount reads again.
    storage.read(definition).catch(() => undefined);
  }, [storage, definition]);

  const setValue = useCallback(
    (newValue: Value | undefined) => storage.write(definition, newValue),
    [storage, definition],
  );
  return { value, isLoaded, setValue };
}

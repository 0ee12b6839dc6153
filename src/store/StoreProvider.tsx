import { createContext, useContext, useEffect, type ReactNode } from 'react';

import type { Stores } from './createStores';

const StoreContext = createContext<Stores | null>(null);

interface StoreProviderProps {
  stores: Stores;
  children: ReactNode;
}

/** Restores the stored session, and runs sync for as long as it is mounted. */
export function StoreProvider({ stores, children }: StoreProviderProps) {
  useEffect(() => {
    void stores.session.restore();
    return stores.sync.start();
  }, [stores]);

  return <StoreContext value={stores}>{children}</StoreContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoreContext);
  if (!stores) throw new Error('useStores was called outside a StoreProvider');
  return stores;
}

import type { InitialState } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Navigation } from './navigation/Navigation';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { usePreferences } from './store/journalHooks';
import { useSession } from './store/sessionHooks';
import { ThemeProvider } from './theme/ThemeProvider';
import { WidgetUpdater } from './widget/WidgetUpdater';

interface AppContentProps {
  /** Called once the stored session has been read. */
  onReady?: () => void;
  initialState?: InitialState;
}

export function AppContent({ onReady, initialState }: AppContentProps) {
  const { status, account } = useSession();
  const { appearance } = usePreferences();
  const isReady = status !== 'loading';

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <WidgetUpdater />
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        {/* The key discards the previous account's screens and cached responses. */}
        <QueryScope key={account?.id}>
          <Navigation initialState={initialState} />
        </QueryScope>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function QueryScope({ children }: { children: ReactNode }) {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { retry: false, networkMode: 'always' },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

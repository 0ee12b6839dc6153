import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from '../components/ui/FixedArea';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { TabHeader } from '../components/ui/ScreenHeader';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';

interface DeferredTabProps {
  title: string;
  children: ReactNode;
}

/** Opens a tab with only its title, and mounts `children` in an interruptible render. */
export function DeferredTab({ title, children }: DeferredTabProps) {
  const insets = useSafeAreaInsets();
  const isFirstFrame = useIsFirstFrame();
  if (!isFirstFrame) return children;
  return (
    <ScreenBackground>
      <FixedArea style={{ paddingTop: insets.top }}>
        <TabHeader title={title} />
      </FixedArea>
    </ScreenBackground>
  );
}

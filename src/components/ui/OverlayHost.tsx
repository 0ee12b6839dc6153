import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from './confirmation';
import { useHasOpenSheet, useSheetCloseCount } from './sheetStack';
import { ToastHost } from './toast';
import { TouchBlocker } from './TouchBlocker';

/** Stacks the screens, the open sheets and the toast, in that order. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useHasOpenSheet();
  const sheetCloseCount = useSheetCloseCount();
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
          {children}
        </View>
        <ConfirmationSheet />
      </PortalProvider>
      {sheetCloseCount > 0 && <TouchBlocker key={sheetCloseCount} />}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

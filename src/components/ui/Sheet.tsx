import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * A bottom sheet, drawn in the OverlayHost instead of a native modal, so that toasts stay
 * visible and a system picker or another sheet can open above it.
 *
 * Props reach the overlay one render late. Keep the state of a text input in a component
 * inside the sheet, or its cursor jumps.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: SheetPanelProps) {
  const sheetId = useId();
  // A tap on the reminder can push another screen while the sheet is open.
  const isScreenFocused = useIsFocused();

  // This runs before the content mounts, so an input with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      {/* The host renders its portals as a list and adds no keys of its own. */}
      <SheetPanel key={sheetId} {...props} isVisible={isScreenFocused} />
    </Portal>
  );
}

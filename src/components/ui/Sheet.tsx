import { Portal } from '@gorhom/portal';
import { useLayoutEffect } from 'react';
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
  // This runs before the content mounts, so an input with autoFocus keeps its keyboard.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

import { useState } from 'react';

import { Chip } from '../../components/ui/Chip';
import { strings } from '../../i18n';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { PhotoCapture } from './usePhotoCapture';

interface PhotoButtonProps {
  capture: PhotoCapture;
  hasPhoto?: boolean;
}

export function PhotoButton({ capture, hasPhoto = false }: PhotoButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={strings.capture.photo.button}
        icon={hasPhoto ? 'camera' : 'camera-outline'}
        iconColor={hasPhoto ? 'primary' : 'text'}
        disabled={capture.status === 'preparing'}
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        hasPhoto={hasPhoto}
        onSelect={capture.pickPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

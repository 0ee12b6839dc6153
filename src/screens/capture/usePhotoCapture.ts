import { useEffect, useEffectEvent, useState } from 'react';

import { createId } from '../../domain/ids';
import type { PhotoSource } from '../../services/photos';
import { useServices } from '../../services/ServicesContext';

interface PhotoCaptureOptions {
  /** Receives the `photoPath` of a new photo, or undefined when the photo is removed. */
  onChange: (photoPath: string | undefined) => void;
}

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

/**
 * A replaced or removed photo keeps its file, because the edit may still be discarded.
 * Sync deletes the files that nothing refers to.
 */
export function usePhotoCapture({ onChange }: PhotoCaptureOptions) {
  const { photoPicker, photoFiles } = useServices();
  const [status, setStatus] = useState<'idle' | 'preparing' | 'denied' | 'failed'>(
    'idle',
  );

  async function savePhoto(uri: string | null) {
    if (!uri) return;
    const photoPath = `${createId()}.jpg`;
    await photoFiles.save(photoPath, uri);
    onChange(photoPath);
  }

  async function pickPhoto(source: PhotoSource) {
    try {
      if (source === 'camera' && !(await photoPicker.requestCameraPermission())) {
        return setStatus('denied');
      }
      setStatus('preparing');
      await savePhoto(await photoPicker.pickPhoto(source));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const savePendingPhoto = useEffectEvent(savePhoto);
  useEffect(() => {
    photoPicker
      .getPendingPhoto()
      .then((uri) => savePendingPhoto(uri))
      .catch(() => setStatus('failed'));
  }, [photoPicker]);

  return { status, pickPhoto, removePhoto: () => onChange(undefined) };
}

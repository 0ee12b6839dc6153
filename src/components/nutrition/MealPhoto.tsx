import { Image, type ImageSource, type ImageStyle } from 'expo-image';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View, type StyleProp } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useIsOnline, useSession } from '../../store/sessionHooks';
import { createStyles } from '../../theme/createStyles';

interface MealPhotoProps {
  photoPath: string;
  style: StyleProp<ImageStyle>;
  /** Without a label, the photo is decorative. */
  accessibilityLabel?: string;
  /** Replaces a photo that cannot be loaded. */
  fallback?: ReactNode;
}

/** A meal's photo: the file on this device if there is one, otherwise the server's copy. */
export function MealPhoto(props: MealPhotoProps) {
  // The key resets the load state when a recycled list row receives another photo.
  return <PhotoLoader key={props.photoPath} {...props} />;
}

function PhotoLoader({ photoPath, style, accessibilityLabel, fallback }: MealPhotoProps) {
  const styles = useStyles();
  const { source, hasFailed, handleError } = usePhotoSource(photoPath);

  if (hasFailed && fallback) return fallback;
  if (hasFailed || !source) return <View style={[styles.placeholder, style]} />;
  return (
    <Image
      source={source}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel ?? ''}
      style={[styles.placeholder, style]}
      onError={handleError}
    />
  );
}

function usePhotoSource(photoPath: string) {
  const { config, photoFiles } = useServices();
  const { token } = useSession();
  const isOnline = useIsOnline();
  // Undefined during the lookup, and null when the device has no file.
  const [localUri, setLocalUri] = useState<string | null>();
  // A failed download is repeated when the connection or the token changes.
  const downloadKey = `${isOnline} ${token}`;
  const [failedDownloadKey, setFailedDownloadKey] = useState<string>();
  if (failedDownloadKey && failedDownloadKey !== downloadKey)
    setFailedDownloadKey(undefined);

  useEffect(() => {
    photoFiles.getUri(photoPath).then(setLocalUri, () => setLocalUri(null));
  }, [photoFiles, photoPath]);

  const source = useMemo((): ImageSource | undefined => {
    if (localUri === undefined) return undefined;
    if (localUri) return { uri: localUri };
    return {
      uri: `${config.apiUrl}/photos/${photoPath}`,
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: photoPath,
    };
  }, [config.apiUrl, localUri, photoPath, token]);

  return {
    source,
    hasFailed: failedDownloadKey === downloadKey,
    // Sync removes the local file once the server has it, possibly after the lookup.
    handleError: () => (localUri ? setLocalUri(null) : setFailedDownloadKey(downloadKey)),
  };
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { backgroundColor: colors.control },
}));

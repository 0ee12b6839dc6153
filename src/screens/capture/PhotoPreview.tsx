import { useState } from 'react';
import { View } from 'react-native';

import { MealPhoto } from '../../components/nutrition/MealPhoto';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { PhotoCapture } from './usePhotoCapture';

const PREVIEW_HEIGHT = 180;

interface PhotoPreviewProps {
  photoPath: string | undefined;
  capture: PhotoCapture;
}

/** The photo with its Replace and Remove buttons. Renders nothing without a photo. */
export function PhotoPreview({ photoPath, capture }: PhotoPreviewProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = strings.capture.photo;

  if (capture.status === 'preparing') {
    return (
      <View accessible role="progressbar" aria-label={text.preparing}>
        <Skeleton height={PREVIEW_HEIGHT} radius={radii.card} />
      </View>
    );
  }
  if (!photoPath) return null;

  return (
    <View>
      <MealPhoto
        photoPath={photoPath}
        accessibilityLabel={text.image}
        style={styles.photo}
        fallback={
          <View style={[styles.photo, styles.fallback]}>
            <Icon name="image-outline" color="textMuted" size={32} />
            <Text variant="caption" color="textMuted" isCentered>
              {text.unavailable}
            </Text>
          </View>
        }
      />
      <View style={styles.actions}>
        <IconButton
          icon="swap-horizontal"
          label={text.replace}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon="trash-outline"
          label={text.remove}
          onPress={capture.removePhoto}
        />
      </View>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        hasPhoto
        onSelect={capture.pickPhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', height: PREVIEW_HEIGHT, borderRadius: radii.card },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
}));

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photos';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

/** Re-encodes even a small photo, because that drops its EXIF data, location included. */
async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has the EXIF rotation applied; the picker's dimensions may not.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
      const original = image;
      image = await context.renderAsync();
      original.release();
    }
    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    image.release();
    context.release();
  }
}

async function encodePickerResult(result: ImagePicker.ImagePickerResult) {
  const asset = result.assets?.[0];
  return asset ? encodePhoto(asset.uri) : null;
}

export function createPhotoPicker(
  requestCameraPermission: () => Promise<boolean>,
): PhotoPicker {
  return {
    requestCameraPermission,
    async pickPhoto(source) {
      const launchPicker =
        source === 'camera'
          ? ImagePicker.launchCameraAsync
          : ImagePicker.launchImageLibraryAsync;
      return encodePickerResult(await launchPicker(PICKER_OPTIONS));
    },
    async getPendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? encodePickerResult(result) : null;
    },
  };
}

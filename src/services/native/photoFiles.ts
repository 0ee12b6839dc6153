import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '../photos';
import { deleteIfExists } from './fileSystem';

// The system purges the cache directory, and a photo may wait days for its upload.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (photoPath: string) => new File(getDirectory(), photoPath);

export const photoFiles: PhotoFiles = {
  async save(photoPath, sourceUri) {
    getDirectory().create({ idempotent: true });
    const file = getFile(photoPath);
    await new File(sourceUri).move(file);
    // expo-image-picker keeps a full-size copy here, with the location in its EXIF data.
    deleteIfExists(new Directory(Paths.cache, 'ImagePicker'));
    // Keeps the photo visible offline after sync has removed the file. Without the cache
    // entry it is downloaded again, so a failure is harmless.
    Image.writeToCacheAsync(file.uri, photoPath).catch(() => {});
  },
  async getUri(photoPath) {
    const file = getFile(photoPath);
    return file.exists ? file.uri : null;
  },
  async read(photoPath) {
    const file = getFile(photoPath);
    return file.exists ? file.arrayBuffer() : null;
  },
  async remove(photoPath) {
    deleteIfExists(getFile(photoPath));
  },
  async list() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async clear() {
    deleteIfExists(getDirectory());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

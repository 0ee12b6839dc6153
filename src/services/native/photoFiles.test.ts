import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoFiles } from './photoFiles';

jest.mock('expo-image', () => ({
  Image: {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
    writeToCacheAsync: jest.fn(async () => {}),
  },
}));

async function savePhoto(photoPath: string) {
  const source = new File(Paths.cache, 'encoded.jpg');
  source.create();
  source.write(Uint8Array.of(1, 2, 3));
  await photoFiles.save(photoPath, source.uri);
}

beforeEach(() => photoFiles.clear());

test('moves a photo from the cache to the documents directory', async () => {
  await savePhoto('a.jpg');

  expect(await photoFiles.getUri('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(new File(Paths.cache, 'encoded.jpg').exists).toBe(false);
});

test("removes the picker's full-size copy", async () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create();
  const original = new File(directory, 'original.jpg');
  original.create();

  await savePhoto('a.jpg');

  expect(original.exists).toBe(false);
});

test('seeds the image cache under the photoPath', async () => {
  await savePhoto('a.jpg');

  expect(Image.writeToCacheAsync).toHaveBeenLastCalledWith(
    await photoFiles.getUri('a.jpg'),
    'a.jpg',
  );
});

test('reads the bytes of a photo', async () => {
  await savePhoto('a.jpg');

  const actual = await photoFiles.read('a.jpg');

  expect([...new Uint8Array(actual!)]).toEqual([1, 2, 3]);
});

test('returns null for a photo that is not on the device', async () => {
  expect(await photoFiles.getUri('a.jpg')).toBeNull();
  expect(await photoFiles.read('a.jpg')).toBeNull();
});

test('removes only the named photo, and tolerates a repeat', async () => {
  await savePhoto('a.jpg');
  await savePhoto('b.jpg');

  await photoFiles.remove('a.jpg');
  await photoFiles.remove('a.jpg');

  expect(await photoFiles.list()).toEqual(['b.jpg']);
});

test('clears the files and the download cache', async () => {
  await savePhoto('a.jpg');
  jest.clearAllMocks();

  await photoFiles.clear();

  expect(await photoFiles.list()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

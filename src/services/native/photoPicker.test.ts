import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = createPhotoPicker(async () => true);
const pickerResult: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///original.heic', width: 0, height: 0 }],
};

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(pickerResult);
});

test.each([
  { width: 4032, height: 3024, expected: [[{ width: 1280 }]] },
  { width: 3024, height: 4032, expected: [[{ height: 1280 }]] },
  { width: 1280, height: 960, expected: [] },
])('limits the long edge of $width x $height', async ({ width, height, expected }) => {
  const { resize } = mockDecodedImage(width, height);

  await picker.pickPhoto('library');

  expect(resize.mock.calls).toEqual(expected);
});

test('re-encodes a small photo as JPEG at quality 0.7', async () => {
  const { saveAsync } = mockDecodedImage(640, 480);

  const actual = await picker.pickPhoto('library');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(actual).toBe('file:///encoded.jpg');
});

test('returns null when the camera is cancelled', async () => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickPhoto('camera')).toBeNull();
});

test('recovers the photo of a destroyed activity', async () => {
  mockDecodedImage(640, 480);
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pickerResult);

  expect(await picker.getPendingPhoto()).toBe('file:///encoded.jpg');
});

test('returns no pending photo for a picker error', async () => {
  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValue({ code: 'E_FAILED', message: 'failed' });

  expect(await picker.getPendingPhoto()).toBeNull();
});

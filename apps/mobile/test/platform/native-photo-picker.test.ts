import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { createNativePhotoPicker } from '../../src/platform/native/native-photo-picker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  cleanSingle: jest.fn(async () => undefined),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (path) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${path}.encoded.${format}` }),
      }),
    }),
  },
}));

const picker = createNativePhotoPicker();

beforeEach(() => jest.clearAllMocks());

it.each([
  ['camera', 'openCamera'],
  ['library', 'openPicker'],
])('asks the %s for a compressed JPEG of at most 1600 px', async (source, methodName) => {
  ImageCropPicker[methodName].mockResolvedValue({ path: 'file:///picked' });

  await picker.pickPhoto(source);

  expect(ImageCropPicker[methodName]).toHaveBeenCalledWith({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
    compressImageQuality: 0.85,
  });
});

it('returns the re-encoded file instead of the file with EXIF tags', async () => {
  ImageCropPicker.openCamera.mockResolvedValue({ path: 'file:///picked' });

  expect(await picker.pickPhoto('camera')).toEqual({
    status: 'picked',
    photo: { uri: 'file:///picked.encoded.jpeg' },
  });
});

it('deletes every file that the camera wrote', async () => {
  const { image, expectedPaths } = Platform.select({
    ios: {
      image: { path: '/tmp/picker/resized.jpg', filename: null },
      expectedPaths: ['/tmp/picker/resized.jpg'],
    },
    android: {
      image: { path: 'file:///Pictures/resized.jpg', filename: 'original.jpg' },
      expectedPaths: ['file:///Pictures/resized.jpg', 'file:///Pictures/original.jpg'],
    },
  });
  ImageCropPicker.openCamera.mockResolvedValue(image);

  await picker.pickPhoto('camera');

  expect(ImageCropPicker.cleanSingle.mock.calls.flat()).toEqual(expectedPaths);
});

it('deletes only the resized copy of a library photo', async () => {
  const path = 'file:///Pictures/resized.jpg';
  ImageCropPicker.openPicker.mockResolvedValue({ path, filename: 'original.jpg' });

  await picker.pickPhoto('library');

  expect(ImageCropPicker.cleanSingle.mock.calls.flat()).toEqual([path]);
});

it.each([
  ['E_PICKER_CANCELLED', { status: 'cancelled' }],
  ['E_NO_CAMERA_PERMISSION', { status: 'denied', permission: 'camera' }],
  ['E_NO_LIBRARY_PERMISSION', { status: 'denied', permission: 'library' }],
  ['E_NO_IMAGE_DATA_FOUND', { status: 'failed' }],
])('converts the rejection %s to %j', async (code, expectedResult) => {
  ImageCropPicker.openCamera.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await picker.pickPhoto('camera')).toEqual(expectedResult);
});

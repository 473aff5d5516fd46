import { MAX_PHOTO_SIDE } from '@kids-stem/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import ImageCropPicker, { type Image, type Options } from 'react-native-image-crop-picker';
import { z } from 'zod';
import type { PhotoPicker, PhotoSource, PickPhotoResult } from '../photo-picker';

const JPEG_QUALITY = 0.85;

// Without forceJpg and the compression options, iOS can return the original HEIC file.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: MAX_PHOTO_SIDE,
  compressImageMaxHeight: MAX_PHOTO_SIDE,
  compressImageQuality: JPEG_QUALITY,
} as const satisfies Options;

const pickerErrorSchema = z.object({ code: z.string() });

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      try {
        const image = await (source === 'camera'
          ? ImageCropPicker.openCamera(PICKER_OPTIONS)
          : ImageCropPicker.openPicker(PICKER_OPTIONS));
        const uri = await encodeWithoutMetadata(image.path).finally(() =>
          deletePickerFiles(image, source),
        );
        return { status: 'picked', photo: { uri } };
      } catch (error) {
        return convertPickerError(error);
      }
    },
  };
}

/** Rotates the pixels by the EXIF orientation that Android keeps, and drops every EXIF tag. */
async function encodeWithoutMetadata(path: string): Promise<string> {
  const image = await ImageManipulator.manipulate(path).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

/** On Android the picker writes outside the cache directory, where nothing else deletes a file. */
function deletePickerFiles({ path, filename }: Image, source: PhotoSource): void {
  ImageCropPicker.cleanSingle(path).catch(console.warn);

  // Android's camera also leaves its full-size original, with any GPS tags, next to `path`.
  if (Platform.OS === 'android' && source === 'camera') {
    const directory = path.slice(0, path.lastIndexOf('/'));
    ImageCropPicker.cleanSingle(`${directory}/${filename}`).catch(console.warn);
  }
}

function convertPickerError(error: unknown): PickPhotoResult {
  switch (pickerErrorSchema.safeParse(error).data?.code) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
      return { status: 'denied', permission: 'camera' };
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'denied', permission: 'library' };
    default:
      return { status: 'failed' };
  }
}

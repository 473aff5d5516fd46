export type PhotoSource = 'camera' | 'library';

/** A temporary, upright JPEG file without metadata, at most MAX_PHOTO_SIDE pixels long. */
export interface PickedPhoto {
  uri: string;
}

export type PickPhotoResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'denied'; permission: PhotoSource }
  | { status: 'failed' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
}

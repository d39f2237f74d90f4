import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const PHOTO_SIZE_PIXELS = 512;

/** Keeps a 512 px JPEG below the server's limit of 300 KB. */
export const PHOTO_JPEG_QUALITY = 0.8;

/** After `blocked`, only the system settings can grant the permission. */
export type PermissionResult = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type PhotoResult =
  | { status: 'selected'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface CropperLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** Methods reject on failures other than cancellation and denial. */
export interface Photos {
  requestCameraPermission(): Promise<PermissionResult>;
  pickFromGallery(): Promise<PhotoResult>;
  /**
   * Produces an upright square JPEG of `PHOTO_SIZE_PIXELS`. iOS cannot present
   * the cropper while a `Modal` is closing, so call it after the dismissal.
   */
  cropSquare(uri: string, labels: CropperLabels): Promise<PhotoResult>;
}

export interface CameraHandle {
  takePhoto(): Promise<PhotoResult>;
}

/** The viewfinder alone; the screen draws the shutter and other controls. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  style?: StyleProp<ViewStyle>;
  onError(): void;
}

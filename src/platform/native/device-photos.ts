import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import {
  PHOTO_JPEG_QUALITY,
  PHOTO_SIZE_PIXELS,
  type CropperLabels,
  type PermissionResult,
  type PhotoResult,
  type Photos,
} from '../photos';
import { getErrorCode } from './get-error-code';

// Bounds the memory that the cropper needs on a low-end phone.
const SOURCE_MAX_PIXELS = 2048;
const PICKER_DISMISSAL_MS = 500;

async function requestCameraPermission(): Promise<PermissionResult> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  return status === 'limited' ? 'granted' : status;
}

async function pickFromGallery(): Promise<PhotoResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: SOURCE_MAX_PIXELS,
    maxHeight: SOURCE_MAX_PIXELS,
  });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`Image picker failed: ${response.errorMessage}`);
  }
  if (Platform.OS === 'ios') {
    // The picker resolves during its dismissal, when iOS cannot present the cropper.
    await new Promise<void>(resolve =>
      setTimeout(resolve, PICKER_DISMISSAL_MS),
    );
  }
  return { status: 'selected', uri };
}

async function cropSquare(
  uri: string,
  labels: CropperLabels,
): Promise<PhotoResult> {
  try {
    const { path } = await ImageCropPicker.openCropper({
      path: uri,
      mediaType: 'photo',
      width: PHOTO_SIZE_PIXELS,
      height: PHOTO_SIZE_PIXELS,
      compressImageQuality: PHOTO_JPEG_QUALITY,
      forceJpg: true,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    // `path` is a file:// URI on Android and a bare path on iOS.
    return { status: 'selected', uri: path.replace(/^\//, 'file:///') };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return { status: 'cancelled' };
      case 'E_NO_LIBRARY_PERMISSION':
        return { status: 'denied' };
      default:
        throw error;
    }
  }
}

export const devicePhotos: Photos = {
  requestCameraPermission,
  pickFromGallery,
  cropSquare,
};

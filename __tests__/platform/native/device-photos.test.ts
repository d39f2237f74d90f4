import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { devicePhotos } from '../../../src/platform/native/device-photos';

jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function cropPhoto() {
  const labels = { title: 'Crop', confirm: 'Use', cancel: 'Cancel' };
  return devicePhotos.cropSquare('file:///source.jpg', labels);
}

function rejectCropper(code) {
  ImageCropPicker.openCropper.mockRejectedValue(
    Object.assign(new Error(code), { code }),
  );
}

test.each(['granted', 'denied', 'blocked', 'unavailable'])(
  'reports the camera permission as %s',
  async status => {
    request.mockResolvedValue(status);

    expect(await devicePhotos.requestCameraPermission()).toBe(status);
  },
);

test.each([
  [
    { assets: [{ uri: 'file:///a.jpg' }] },
    { status: 'selected', uri: 'file:///a.jpg' },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('the gallery response %j gives %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  const result = devicePhotos.pickFromGallery();
  await jest.advanceTimersByTimeAsync(500);

  expect(await result).toEqual(expected);
});

test('any other gallery error rejects', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unreadable file',
  });

  await expect(devicePhotos.pickFromGallery()).rejects.toThrow(
    'Unreadable file',
  );
});

test.each(['/tmp/crop.jpg', 'file:///tmp/crop.jpg'])(
  'returns the cropped path %s as a file URI',
  async path => {
    ImageCropPicker.openCropper.mockResolvedValue({ path });

    expect(await cropPhoto()).toEqual({
      status: 'selected',
      uri: 'file:///tmp/crop.jpg',
    });
  },
);

test('crops to a 512 px JPEG', async () => {
  ImageCropPicker.openCropper.mockResolvedValue({ path: '/tmp/crop.jpg' });

  await cropPhoto();

  expect(ImageCropPicker.openCropper).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 512, height: 512, forceJpg: true }),
  );
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('the cropper error %s gives %s', async (code, status) => {
  rejectCropper(code);

  expect(await cropPhoto()).toEqual({ status });
});

test('any other cropper error rejects', async () => {
  rejectCropper('E_LOW_MEMORY_ERROR');

  await expect(cropPhoto()).rejects.toThrow('E_LOW_MEMORY_ERROR');
});

import type { photo as portuguesePhoto } from '../pt-BR/photo';

export const photo: typeof portuguesePhoto = {
  camera: 'Camera',
  gallery: 'Gallery',
  remove: 'Remove photo',
  cameraTitle: 'Fit the face in the circle',
  cameraHint: 'Find good light. You can adjust the crop next.',
  shutter: 'Take photo',
  switchCamera: 'Switch camera',
  cropTitle: 'Adjust the photo',
  cropConfirm: 'Done',
  openSettings: 'Allow',
  problems: {
    cameraDenied:
      'No permission to use the camera. Allow it in system settings or use the gallery.',
    cameraUnavailable:
      'The camera did not open. Choose a photo from the gallery.',
    galleryDenied:
      'No permission to see your photos. Allow it in system settings or use the camera.',
    unreadable: 'We could not open this photo. Try another.',
  },
};

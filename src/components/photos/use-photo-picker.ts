import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform, type PhotoResult } from '../../platform';

type PhotoProblem =
  'cameraDenied' | 'cameraUnavailable' | 'galleryDenied' | 'unreadable';

interface PhotoPickerState {
  problem?: PhotoProblem;
  isCameraOpen: boolean;
  requestCamera: () => Promise<void>;
  closeCamera: (problem?: PhotoProblem) => void;
  /** Crops the photo that `source` produces, and passes it to `onChange`. */
  importPhoto: (source: () => Promise<PhotoResult>) => Promise<void>;
}

export function usePhotoPicker(
  onChange: (uri: string) => void,
): PhotoPickerState {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const [problem, setProblem] = useState<PhotoProblem>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function closeCamera(newProblem?: PhotoProblem): void {
    setIsCameraOpen(false);
    setProblem(newProblem);
  }

  async function requestCamera(): Promise<void> {
    const permission = await photos
      .requestCameraPermission()
      .catch(() => 'unavailable');
    if (permission === 'granted') {
      setIsCameraOpen(true);
    } else {
      setProblem(
        permission === 'unavailable' ? 'cameraUnavailable' : 'cameraDenied',
      );
    }
  }

  async function cropPhoto(photo: PhotoResult): Promise<PhotoResult> {
    return photo.status === 'selected'
      ? photos.cropSquare(photo.uri, {
          title: t('photo.cropTitle'),
          confirm: t('photo.cropConfirm'),
          cancel: t('common.cancel'),
        })
      : photo;
  }

  // The camera closes after the crop: iOS cannot present the cropper while a modal is closing.
  async function importPhoto(
    source: () => Promise<PhotoResult>,
  ): Promise<void> {
    try {
      const photo = await cropPhoto(await source());
      if (photo.status === 'selected') {
        onChange(photo.uri);
      }
      closeCamera(photo.status === 'denied' ? 'galleryDenied' : undefined);
    } catch {
      closeCamera('unreadable');
    }
  }

  return { problem, isCameraOpen, requestCamera, closeCamera, importPhoto };
}

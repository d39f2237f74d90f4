import {
  PHOTO_JPEG_QUALITY,
  PHOTO_SIZE_PIXELS,
  type PhotoResult,
  type Photos,
} from '../../../src/platform';

export function chooseImageFile(): Promise<PhotoResult> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'selected', uri: URL.createObjectURL(file) }
          : { status: 'cancelled' },
      );
    };
    input.click();
  });
}

async function cropCenterSquare(uri: string): Promise<PhotoResult> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = PHOTO_SIZE_PIXELS / Math.min(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const left = (PHOTO_SIZE_PIXELS - width) / 2;
  const top = (PHOTO_SIZE_PIXELS - height) / 2;

  const canvas = new OffscreenCanvas(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS);
  canvas.getContext('2d')?.drawImage(image, left, top, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  return { status: 'selected', uri: URL.createObjectURL(blob) };
}

export const browserPhotos: Photos = {
  requestCameraPermission: async () => 'granted',
  pickFromGallery: chooseImageFile,
  cropSquare: cropCenterSquare,
};

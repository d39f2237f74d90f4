import { useImperativeHandle, type ReactElement } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../photos';

export function NativeCameraView({
  ref,
  facing,
  style,
  onError,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { status: 'selected', uri: `file://${filePath}` };
    },
  }));

  return (
    <Camera
      isActive
      device={facing}
      outputs={[photoOutput]}
      resizeMode="cover"
      style={style}
      onError={onError}
    />
  );
}

import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../../src/platform';
import { chooseImageFile } from './browser-photos';

/** The shutter opens a file chooser. */
export function BrowserCameraView({
  ref,
  style,
}: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: chooseImageFile }));
  return <View testID="camera-view" style={style} />;
}

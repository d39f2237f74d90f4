import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  usePlatform,
  type CameraHandle,
  type CameraViewProps,
  type PhotoResult,
} from '../../platform';
import {
  darkColors,
  palette,
  radius,
  spacing,
  ThemeProvider,
} from '../../themes';
import ActionDisc from '../buttons/ActionDisc';
import IconButton from '../buttons/IconButton';
import ModalFrame from '../modals/ModalFrame';
import ThemedText from '../texts/ThemedText';

interface CameraScreenProps {
  initialFacing: CameraViewProps['facing'];
  /** The shutter stays disabled until the returned promise settles. */
  onCapture: (takePhoto: () => Promise<PhotoResult>) => Promise<void>;
  onError: () => void;
  onClose: () => void;
}

/** A full-screen modal, dark in both themes. */
function CameraScreen({
  initialFacing,
  onCapture,
  onError,
  onClose,
}: CameraScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const { CameraView } = usePlatform();
  const { top, bottom } = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState(initialFacing);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (cameraRef.current) {
      setIsCapturing(true);
      await onCapture(cameraRef.current.takePhoto);
      setIsCapturing(false);
    }
  }

  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <ModalFrame
        visible
        label={t('photo.camera')}
        onClose={onClose}
        style={null}
      >
        <View
          style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
        >
          <View style={styles.stage}>
            <ThemedText role="heading" variant="heading" centered>
              {t('photo.cameraTitle')}
            </ThemedText>
            <View style={styles.viewfinder}>
              <CameraView
                ref={cameraRef}
                facing={facing}
                onError={onError}
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.faceGuide} />
            </View>
            <ThemedText color="textMuted" centered>
              {t('photo.cameraHint')}
            </ThemedText>
          </View>
          <View style={styles.controls}>
            <IconButton
              icon={X}
              label={t('common.close')}
              fill="input"
              onPress={onClose}
            />
            {isCapturing ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                size="large"
                color={palette.accent}
              />
            ) : (
              <ActionDisc
                icon={Camera}
                label={t('photo.shutter')}
                onPress={capturePhoto}
              />
            )}
            <IconButton
              icon={SwitchCamera}
              label={t('photo.switchCamera')}
              fill="input"
              disabled={isCapturing}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
          </View>
        </View>
      </ModalFrame>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignSelf: 'stretch',
    backgroundColor: darkColors.background,
  },
  stage: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  viewfinder: {
    aspectRatio: 1,
    flexShrink: 1,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: darkColors.input,
  },
  faceGuide: {
    flex: 1,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: radius.pill,
  },
  controls: {
    height: 128,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

export default CameraScreen;

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import { usePlatform, type CameraViewProps } from '../../platform';
import { spacing } from '../../themes';
import IconButton from '../buttons/IconButton';
import PillButton from '../buttons/PillButton';
import Banner from '../feedback/Banner';
import IconDisc from '../icons/IconDisc';
import Avatar from '../images/Avatar';
import CameraScreen from './CameraScreen';
import { usePhotoPicker } from './use-photo-picker';

interface PhotoPickerProps {
  /** Its initials replace a photo that fails to load. */
  name: string;
  uri: string | null;
  /** Receives a local square JPEG, or null when the photo is removed. */
  onChange: (uri: string | null) => void;
  initialFacing: CameraViewProps['facing'];
  size?: number;
}

function PhotoPicker({
  name,
  uri,
  onChange,
  initialFacing,
  size = 104,
}: PhotoPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const links = useExternalLinks();
  const { problem, isCameraOpen, requestCamera, closeCamera, importPhoto } =
    usePhotoPicker(onChange);
  const isDenied = problem === 'cameraDenied' || problem === 'galleryDenied';
  const settingsAction = {
    label: t('photo.openSettings'),
    onPress: () => links.openSystemSettings(),
  };

  return (
    <View style={styles.picker}>
      <View style={styles.preview}>
        {uri ? (
          <Avatar name={name} uri={uri} size={size} />
        ) : (
          <IconDisc icon={User} tone="success" size={size} />
        )}
      </View>
      <View style={styles.buttons}>
        <PillButton
          compact
          variant="outline"
          icon={Camera}
          label={t('photo.camera')}
          onPress={requestCamera}
        />
        <PillButton
          compact
          variant="outline"
          icon={Images}
          label={t('photo.gallery')}
          onPress={() => importPhoto(() => photos.pickFromGallery())}
        />
        {uri && (
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            color="danger"
            fill="dangerTint"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {problem && (
        <Banner
          tone="warning"
          message={t(`photo.problems.${problem}`)}
          action={isDenied ? settingsAction : undefined}
        />
      )}
      {isCameraOpen && (
        <CameraScreen
          initialFacing={initialFacing}
          onCapture={importPhoto}
          onError={() => closeCamera('cameraUnavailable')}
          onClose={closeCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingVertical: spacing.xs },
  preview: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default PhotoPicker;

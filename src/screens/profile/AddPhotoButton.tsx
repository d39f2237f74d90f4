import Camera from 'lucide-react-native/icons/camera';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../components';
import { useStackNavigation } from '../../hooks';

function AddPhotoButton(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <WriteButton
      compact
      variant="outline"
      icon={Camera}
      label={t('profile.addPhoto')}
      onPress={() => navigation.navigate('CardPhoto')}
    />
  );
}

export default AddPhotoButton;

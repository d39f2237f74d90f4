import Languages from 'lucide-react-native/icons/languages';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, OptionSheet } from '../../components';
import { LANGUAGES } from '../../i18n';
import {
  selectSettings,
  settingsChanged,
  useStoreDispatch,
  useStoreSelector,
} from '../../redux';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

function LanguageRow(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { language } = useStoreSelector(selectSettings);
  const [isSheetVisible, setSheetVisible] = useState(false);

  return (
    <>
      <MenuRow
        icon={Languages}
        title={t('settings.language')}
        subtitle={t(`settings.languages.${language}`)}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('settings.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={language}
        onChange={value => dispatch(settingsChanged({ language: value }))}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}

export default LanguageRow;

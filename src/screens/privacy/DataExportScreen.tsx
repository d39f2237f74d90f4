import Download from 'lucide-react-native/icons/download';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  OfflineBanner,
  ScreenLayout,
  showToast,
  StateView,
  TopBar,
  WriteButton,
} from '../../components';
import { useUnionDay } from '../../hooks';
import { useStoreDispatch } from '../../redux';
import { translateError } from '../../services/api';
import { shareDataExport } from '../../services/privacy/data-export';

function DataExportScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const today = useUnionDay();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    try {
      await dispatch(shareDataExport(t('privacy.export.fileName', { today })));
    } catch (error) {
      showToast(translateError(error), 'danger');
    }
    setIsExporting(false);
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('privacy.export.title')} />}
      footer={
        <WriteButton
          icon={Download}
          label={t('privacy.export.action')}
          pending={isExporting}
          onPress={exportData}
        />
      }
    >
      <OfflineBanner message={t('privacy.export.offline')} />
      <StateView
        illustration="privacy"
        title={t('privacy.export.heading')}
        message={t('privacy.export.message')}
      />
      <Banner message={t('privacy.export.caution')} />
    </ScreenLayout>
  );
}

export default DataExportScreen;

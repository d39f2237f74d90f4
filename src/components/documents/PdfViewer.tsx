import Share2 from 'lucide-react-native/icons/share-2';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/use-is-offline';
import { usePlatform, type LocalFile } from '../../platform';
import { useTheme } from '../../themes';
import PillButton from '../buttons/PillButton';
import LoadingRegion from '../feedback/LoadingRegion';
import Skeleton from '../feedback/Skeleton';
import StateView from '../feedback/StateView';
import { showToast } from '../feedback/ToastHost';
import TopBar from '../headers/TopBar';
import ScreenLayout from '../layout/ScreenLayout';
import { usePdfDownload, type PdfSource } from './use-pdf-download';

const PAGE_SKELETON_HEIGHT = 480;

interface PdfViewerProps extends PdfSource {
  title: string;
}

/** A whole screen that downloads a PDF, displays it and shares it. */
function PdfViewer({ title, ...source }: PdfViewerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files, PdfView } = usePlatform();
  const isOffline = useIsOffline();
  const { download, retryDownload, markUnreadable } = usePdfDownload(source);
  const retryAction = { label: t('common.retry'), onPress: retryDownload };

  function renderShareButton(file: LocalFile): React.JSX.Element {
    const shareFile = (): Promise<void> =>
      files
        .shareFile(file)
        .catch(() => showToast(t('pdf.shareFailed'), 'danger'));
    return (
      <PillButton
        icon={Share2}
        label={t('pdf.share')}
        variant={download.status === 'loaded' ? 'primary' : 'outline'}
        onPress={shareFile}
      />
    );
  }

  return (
    <ScreenLayout
      header={<TopBar title={title} />}
      footer={download.file && renderShareButton(download.file)}
      scrollable={download.status !== 'loaded'}
    >
      {download.status === 'loading' && (
        <LoadingRegion>
          <Skeleton height={PAGE_SKELETON_HEIGHT} />
        </LoadingRegion>
      )}
      {download.status === 'failed' && (
        <StateView
          illustration={isOffline ? 'offline' : 'error'}
          title={t(isOffline ? 'pdf.offline' : 'pdf.downloadFailed')}
          message={t('pdf.downloadFailedMessage')}
          action={retryAction}
        />
      )}
      {download.status === 'unreadable' && (
        <StateView
          illustration="error"
          title={t('pdf.unreadable')}
          message={t('pdf.unreadableMessage')}
          action={retryAction}
        />
      )}
      {download.status === 'loaded' && (
        <PdfView
          uri={download.file.uri}
          style={[styles.document, { backgroundColor: colors.surface }]}
          onError={markUnreadable}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});

export default PdfViewer;

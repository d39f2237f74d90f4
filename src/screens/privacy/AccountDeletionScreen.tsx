import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  MenuRow,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SkeletonList,
  ThemedText,
  TopBar,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import { useGetDeletionRequestQuery } from '../../services/api';
import { formatDate } from '../../utils';
import DeletionEffects from './DeletionEffects';
import DeletionRequestButton from './DeletionRequestButton';

function AccountDeletionScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useGetDeletionRequestQuery();
  const request = query.currentData;

  return (
    <ScreenLayout
      header={<TopBar title={t('privacy.deletion.title')} />}
      footer={
        request && (
          <DeletionRequestButton isPending={request.requestedAt !== null} />
        )
      }
    >
      {request && <OfflineBanner message={t('privacy.deletion.offline')} />}
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="row" count={4} />}
      >
        {({ requestedAt }) => (
          <>
            {requestedAt && (
              <Banner
                tone="warning"
                icon={Clock}
                title={t('privacy.deletion.pendingTitle', {
                  date: formatDate(requestedAt),
                })}
                message={t('privacy.deletion.pendingMessage')}
              />
            )}
            <ThemedText role="heading" variant="title">
              {t('privacy.deletion.heading')}
            </ThemedText>
            <DeletionEffects />
            <MenuRow
              icon={Download}
              title={t('privacy.export.title')}
              subtitle={t('privacy.deletion.exportFirst')}
              onPress={() => navigation.navigate('DataExport')}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

export default AccountDeletionScreen;

import type { StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailSkeleton,
  OfflineBanner,
  PillButton,
  QueryView,
  ScreenLayout,
  TopBar,
  WriteButton,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import {
  generatedApi,
  useGetDeclarationQuery,
  type Declaration,
} from '../../services/api';
import DeclarationSummary from './DeclarationSummary';

function DeclarationDetailScreen({
  route,
}: StaticScreenProps<{ declarationId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useGetDeclarationQuery(route.params);
  const pullToRefresh = usePullToRefresh(query);
  // The list's copy shows at once, and offline when this request was never opened.
  const list = generatedApi.endpoints.listDeclarations.useQueryState();
  const declaration =
    query.currentData ??
    list.currentData?.items.find(({ id }) => id === route.params.declarationId);

  function renderAction({ status }: Declaration): React.ReactNode {
    if (status === 'ready') {
      return (
        <PillButton
          icon={Download}
          label={t('declarations.download')}
          onPress={() => navigation.navigate('DeclarationPdf', route.params)}
        />
      );
    }
    return status === 'rejected' ? (
      <WriteButton
        label={t('declarations.requestAgain')}
        onPress={() => navigation.replace('NewDeclaration')}
      />
    ) : null;
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('declarations.detailTitle')} />}
      footer={declaration && renderAction(declaration)}
      {...pullToRefresh}
    >
      {declaration && <OfflineBanner />}
      <QueryView
        query={{ ...query, currentData: declaration }}
        skeleton={<DetailSkeleton />}
      >
        {data => <DeclarationSummary declaration={data} />}
      </QueryView>
    </ScreenLayout>
  );
}

export default DeclarationDetailScreen;

import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryList,
  ScreenLayout,
  StateView,
  TopBar,
  WriteButton,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import { useListDeclarationsQuery } from '../../services/api';
import DeclarationCard from './DeclarationCard';

function DeclarationsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListDeclarationsQuery();

  return (
    <ScreenLayout
      header={<TopBar title={t('declarations.title')} />}
      footer={
        <WriteButton
          icon={Plus}
          label={t('declarations.newRequest')}
          onPress={() => navigation.navigate('NewDeclaration')}
        />
      }
      scrollable={false}
    >
      <QueryList
        query={query}
        items={query.currentData?.items ?? []}
        offlineMessage={t('declarations.offline')}
        renderItem={({ item }) => <DeclarationCard declaration={item} />}
        empty={
          <StateView
            illustration="declarations"
            title={t('declarations.emptyTitle')}
            message={t('declarations.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

export default DeclarationsScreen;

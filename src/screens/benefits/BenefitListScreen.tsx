import React from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, ScreenLayout, StateView } from '../../components';
import { useIsOffline } from '../../hooks';
import { useListBenefitsQuery } from '../../services/api';
import { matchesSearch } from '../../services/benefits/benefit-search';
import FilterHeader from '../filters/FilterHeader';
import NoResults from '../filters/NoResults';
import { useListFilter } from '../filters/use-list-filter';
import BenefitCard from './BenefitCard';

function BenefitListScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const filter = useListFilter();
  const { categoryId, search } = filter;
  // The API's search also reads descriptions. Offline, the saved whole list is searched.
  const query = useListBenefitsQuery(search && !isOffline ? { search } : {});
  const benefits = (query.currentData?.items ?? [])
    .filter(benefit => !categoryId || benefit.categoryId === categoryId)
    .filter(benefit => !isOffline || matchesSearch(benefit, search));

  return (
    <ScreenLayout
      insideTabs
      scrollable={false}
      header={<FilterHeader kind="benefit" filter={filter} />}
    >
      <QueryList
        key={categoryId + search}
        query={query}
        items={benefits}
        renderItem={({ item }) => <BenefitCard benefit={item} />}
        empty={
          filter.isActive ? (
            <NoResults onClear={filter.clearFilter} />
          ) : (
            <StateView
              illustration="benefits"
              title={t('benefits.emptyTitle')}
              message={t('benefits.emptyMessage')}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

export default BenefitListScreen;

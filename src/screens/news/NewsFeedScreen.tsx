import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArticleSkeleton,
  QueryList,
  ScreenLayout,
  SkeletonList,
} from '../../components';
import { useListCategoriesQuery } from '../../services/api';
import { newsApi } from '../../services/news/news-api';
import FilterHeader from '../filters/FilterHeader';
import NoResults from '../filters/NoResults';
import { useListFilter } from '../filters/use-list-filter';
import FeaturedNews from './FeaturedNews';
import NewsRow from './NewsRow';
import NoNews from './NoNews';

function NewsFeedScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const filter = useListFilter();
  const { categoryId, search } = filter;
  const categories = useListCategoriesQuery({ kind: 'news' }).currentData;
  const query = newsApi.useListNewsPagesInfiniteQuery({
    categoryId: categoryId || undefined,
    search: search || undefined,
  });

  return (
    <ScreenLayout
      insideTabs
      scrollable={false}
      header={
        <FilterHeader
          title={t('tabs.News')}
          searchLabel={t('news.search')}
          allCategoriesLabel={t('news.allCategories')}
          categories={categories?.items}
          filter={filter}
        />
      }
    >
      <QueryList
        key={categoryId + search}
        query={query}
        paging={query}
        items={query.currentData?.pages.flatMap(page => page.items) ?? []}
        skeleton={search ? <SkeletonList shape="media" /> : <ArticleSkeleton />}
        empty={
          filter.isActive ? (
            <NoResults onClear={filter.clearFilter} />
          ) : (
            <NoNews />
          )
        }
        renderItem={({ item, index }) =>
          index === 0 && !search ? (
            <FeaturedNews article={item} />
          ) : (
            <NewsRow article={item} />
          )
        }
      />
    </ScreenLayout>
  );
}

export default NewsFeedScreen;

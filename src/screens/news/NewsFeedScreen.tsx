import React from 'react';

import {
  ArticleSkeleton,
  QueryList,
  ScreenLayout,
  SkeletonList,
} from '../../components';
import { newsApi } from '../../services/news/news-api';
import FilterHeader from '../filters/FilterHeader';
import NoResults from '../filters/NoResults';
import { useListFilter } from '../filters/use-list-filter';
import FeaturedNews from './FeaturedNews';
import NewsRow from './NewsRow';
import NoNews from './NoNews';

function NewsFeedScreen(): React.JSX.Element {
  const filter = useListFilter();
  const { categoryId, search } = filter;
  const query = newsApi.useListNewsPagesInfiniteQuery({
    categoryId: categoryId || undefined,
    search: search || undefined,
  });

  return (
    <ScreenLayout
      insideTabs
      scrollable={false}
      header={<FilterHeader kind="news" filter={filter} />}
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

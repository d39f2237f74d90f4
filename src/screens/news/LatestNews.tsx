import React from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, SectionHeading, SkeletonList } from '../../components';
import { useStackNavigation } from '../../hooks';
import { useListNewsQuery } from '../../services/api';
import NewsRow from './NewsRow';
import NoNews from './NoNews';

const ARTICLE_COUNT = 5;

/** Home's section. It shows thumbnails only, to stay within the data budget. */
function LatestNews(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListNewsQuery({ limit: ARTICLE_COUNT });

  return (
    <>
      <SectionHeading
        title={t('news.latest')}
        action={{
          label: t('news.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'News' }),
        }}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="media" count={ARTICLE_COUNT} />}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoNews />}
      >
        {({ items }) =>
          items.map(article => <NewsRow key={article.id} article={article} />)
        }
      </QueryView>
    </>
  );
}

export default LatestNews;

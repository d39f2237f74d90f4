import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ArticleSkeleton,
  OfflineBanner,
  QueryView,
  RemoteImage,
  RichText,
  ScreenLayout,
  ThemedText,
  TopBar,
} from '../../components';
import { usePullToRefresh } from '../../hooks';
import { useGetNewsItemQuery } from '../../services/api';
import { spacing } from '../../themes';
import { formatDate } from '../../utils';
import GalleryGrid from './GalleryGrid';
import NewsByline from './NewsByline';

function NewsArticleScreen({
  route,
}: StaticScreenProps<{ articleId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const query = useGetNewsItemQuery({ articleId: route.params.articleId });
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout header={<TopBar />} {...pullToRefresh}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {article => (
          <>
            <OfflineBanner />
            {article.coverUrl && (
              <RemoteImage url={article.coverUrl} style={styles.cover} />
            )}
            <View style={styles.titles}>
              <NewsByline
                category={article.category}
                date={formatDate(
                  article.publishedAt,
                  t('news.longDatePattern'),
                )}
              />
              <ThemedText role="heading" variant="title">
                {article.title}
              </ThemedText>
              {article.summary && (
                <ThemedText variant="prose" color="textMuted">
                  {article.summary}
                </ThemedText>
              )}
            </View>
            <RichText blocks={article.body} />
            {article.galleryUrls.length > 0 && (
              <GalleryGrid article={article} />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
  titles: { gap: spacing.sm, paddingVertical: spacing.xs },
});

export default NewsArticleScreen;

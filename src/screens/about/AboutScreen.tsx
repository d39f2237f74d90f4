import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MenuRow,
  OfflineBanner,
  QueryView,
  RemoteImage,
  ScreenLayout,
  SkeletonList,
  StateView,
  ThemedText,
  TopBar,
} from '../../components';
import { usePullToRefresh, useStackNavigation, useUnion } from '../../hooks';
import { useGetPageQuery, useListPagesQuery } from '../../services/api';

const ABOUT_PAGES = [
  { slug: 'leadership', icon: Users, tone: 'success' },
  { slug: 'history', icon: Landmark, tone: 'warning' },
  { slug: 'headquarters', icon: Building, tone: 'info' },
  { slug: 'bylaws', icon: Scale, tone: 'neutral' },
] as const;

function AboutScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const union = useUnion();
  const query = useListPagesQuery();
  const pullToRefresh = usePullToRefresh(query);
  const slugs = new Set(query.currentData?.items.map(page => page.slug));
  const publishedPages = ABOUT_PAGES.filter(({ slug }) => slugs.has(slug));
  const coverUrl = useGetPageQuery(
    { slug: 'headquarters' },
    { skip: !slugs.has('headquarters') },
  ).currentData?.imageUrl;

  return (
    <ScreenLayout
      header={<TopBar title={t('about.title')} />}
      {...pullToRefresh}
    >
      {query.currentData && <OfflineBanner />}
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="row" count={ABOUT_PAGES.length} />}
        isEmpty={() => publishedPages.length === 0}
        empty={
          <StateView
            illustration="declarations"
            title={t('about.emptyTitle')}
            message={t('about.emptyMessage')}
          />
        }
      >
        {() => (
          <>
            {coverUrl && <RemoteImage url={coverUrl} style={styles.cover} />}
            {union && <ThemedText variant="heading">{union.name}</ThemedText>}
            <View>
              {publishedPages.map(({ slug, icon, tone }) => (
                <MenuRow
                  key={slug}
                  icon={icon}
                  tone={tone}
                  title={t(`about.pages.${slug}`)}
                  subtitle={t(`about.summaries.${slug}`)}
                  onPress={() => navigation.navigate('UnionPage', { slug })}
                />
              ))}
            </View>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
});

export default AboutScreen;

import type { StaticScreenProps } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ArticleSkeleton,
  Illustration,
  OfflineBanner,
  PillButton,
  QueryView,
  RemoteImage,
  RichText,
  ScreenLayout,
  TopBar,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import { useGetPageQuery, type PageSlug } from '../../services/api';
import { spacing } from '../../themes';
import HeadquartersCard from './HeadquartersCard';
import LeaderGrid from './LeaderGrid';

function UnionPageScreen({
  route,
}: StaticScreenProps<{ slug: PageSlug }>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { slug } = route.params;
  const query = useGetPageQuery({ slug });
  const pullToRefresh = usePullToRefresh(query);
  const pdfUrl = query.currentData?.pdfUrl;

  return (
    <ScreenLayout
      header={<TopBar title={t(`about.pages.${slug}`)} />}
      footer={
        pdfUrl && (
          <PillButton
            icon={FileText}
            label={t('about.openPdf')}
            onPress={() =>
              navigation.navigate('UnionPagePdf', { slug, pdfUrl })
            }
          />
        )
      }
      {...pullToRefresh}
    >
      {query.currentData && <OfflineBanner />}
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {({ imageUrl, body, leaders }) => (
          <>
            {imageUrl && <RemoteImage url={imageUrl} style={styles.cover} />}
            {pdfUrl && !imageUrl && (
              <View style={styles.illustration}>
                <Illustration name="declarations" />
              </View>
            )}
            <RichText blocks={body} />
            {slug === 'leadership' && <LeaderGrid leaders={leaders} />}
            {slug === 'headquarters' && <HeadquartersCard />}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
  illustration: { alignItems: 'center', paddingVertical: spacing.xl },
});

export default UnionPageScreen;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteImage, SectionHeading, Touchable } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { NewsItem } from '../../services/api';
import { radius, spacing } from '../../themes';

function GalleryGrid({ article }: { article: NewsItem }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { galleryUrls: urls, galleryThumbnailUrls: thumbnailUrls } = article;

  return (
    <>
      <SectionHeading title={t('news.gallery')} />
      <View style={styles.grid}>
        {thumbnailUrls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('news.photoPosition', {
              number: index + 1,
              photoCount: urls.length,
            })}
            onPress={() =>
              navigation.navigate('NewsGallery', {
                urls,
                thumbnailUrls,
                initialIndex: index,
              })
            }
            style={styles.cell}
          >
            <RemoteImage url={url} style={styles.thumbnail} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: { aspectRatio: 4 / 3, borderRadius: radius.input },
});

export default GalleryGrid;

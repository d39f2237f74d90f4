import type { StaticScreenProps } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ViewerLayout } from '../../components';
import { usePlatform } from '../../platform';
import { spacing } from '../../themes';
import GalleryPhoto from './GalleryPhoto';

/** Pages on each side of the current one that download their photo. */
const PRELOADED_PAGE_COUNT = 1;

type NewsGalleryProps = StaticScreenProps<{
  urls: string[];
  thumbnailUrls: string[];
  initialIndex: number;
}>;

function NewsGalleryScreen({ route }: NewsGalleryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { Pager } = usePlatform();
  const { urls, thumbnailUrls, initialIndex } = route.params;
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <ViewerLayout
      title={t('news.photoPosition', {
        number: pageIndex + 1,
        photoCount: urls.length,
      })}
      footer={
        <View style={styles.controls}>
          <IconButton
            fill="input"
            icon={ChevronLeft}
            label={t('news.previousPhoto')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <IconButton
            fill="input"
            icon={ChevronRight}
            label={t('news.nextPhoto')}
            disabled={pageIndex === urls.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      }
    >
      <Pager
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        style={styles.fill}
      >
        {urls.map((url, index) => (
          <View key={index} style={styles.fill}>
            {Math.abs(index - pageIndex) <= PRELOADED_PAGE_COUNT && (
              <GalleryPhoto
                url={url}
                thumbnailUrl={thumbnailUrls[index] ?? url}
              />
            )}
          </View>
        ))}
      </Pager>
    </ViewerLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});

export default NewsGalleryScreen;

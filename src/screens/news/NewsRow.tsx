import Newspaper from 'lucide-react-native/icons/newspaper';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RemoteImage, ThemedText, Touchable } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { NewsSummary } from '../../services/api';
import { radius, spacing } from '../../themes';
import NewsByline from './NewsByline';
import { useShortDate } from './use-short-date';

function NewsRow({ article }: { article: NewsSummary }): React.JSX.Element {
  const navigation = useStackNavigation();
  const date = useShortDate(article.publishedAt);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('NewsArticle', { articleId: article.id })
      }
      style={styles.row}
    >
      <RemoteImage
        url={article.thumbnailUrl}
        fallbackIcon={Newspaper}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <NewsByline category={article.category} date={date} />
        <ThemedText variant="bodyStrong">{article.title}</ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 84, height: 72, borderRadius: radius.input },
  texts: { flex: 1, gap: 2 },
});

export default React.memo(NewsRow);

import React from 'react';
import { StyleSheet } from 'react-native';

import { RemoteImage, ThemedText, Touchable } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { NewsSummary } from '../../services/api';
import { spacing } from '../../themes';
import NewsByline from './NewsByline';
import { useShortDate } from './use-short-date';

function FeaturedNews({
  article,
}: {
  article: NewsSummary;
}): React.JSX.Element {
  const navigation = useStackNavigation();
  const { id, coverUrl, category, title, summary, publishedAt } = article;
  const date = useShortDate(publishedAt);

  return (
    <Touchable
      onPress={() => navigation.navigate('NewsArticle', { articleId: id })}
      style={styles.card}
    >
      {coverUrl && <RemoteImage url={coverUrl} style={styles.cover} />}
      <NewsByline category={category} date={date} />
      <ThemedText variant="heading">{title}</ThemedText>
      {summary && (
        <ThemedText color="textMuted" numberOfLines={3}>
          {summary}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  cover: { aspectRatio: 16 / 9, marginBottom: spacing.sm },
});

export default FeaturedNews;

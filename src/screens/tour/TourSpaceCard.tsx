import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import {
  RemoteImage,
  StatusBadge,
  SurfaceCard,
  ThemedText,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import type { TourSpaceSummary } from '../../services/api';
import { spacing } from '../../themes';

function TourSpaceCard({
  space,
}: {
  space: TourSpaceSummary;
}): React.JSX.Element {
  const navigation = useStackNavigation();
  const { name, description, thumbnailUrl, tourUrl } = space;

  return (
    <SurfaceCard
      outlined
      onPress={() => navigation.navigate('TourViewer', { name, tourUrl })}
      style={styles.card}
    >
      <RemoteImage
        url={thumbnailUrl}
        fallbackIcon={Rotate3d}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <ThemedText variant="section">{name}</ThemedText>
        {description && (
          <ThemedText variant="caption" color="textMuted">
            {description}
          </ThemedText>
        )}
      </View>
      <StatusBadge icon={Rotate3d} label="360°" style={styles.badge} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  thumbnail: { aspectRatio: 2, borderRadius: 0 },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
});

export default TourSpaceCard;

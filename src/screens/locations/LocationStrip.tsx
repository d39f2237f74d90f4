import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StatusBadge, SurfaceCard } from '../../components';
import type { Coordinates } from '../../platform';
import type { UnionLocation } from '../../services/api';
import { isOnMap } from '../../services/map/tile-set';
import { spacing } from '../../themes';
import LocationHeading from './LocationHeading';

interface LocationStripProps {
  locations: UnionLocation[];
  userPosition: Coordinates | null;
  onSelect: (location: UnionLocation) => void;
}

/** Names every location below the map, including those that have no pin. */
function LocationStrip({
  locations,
  userPosition,
  onSelect,
}: LocationStripProps): React.JSX.Element {
  const { t } = useTranslation();
  const outsideBadge = (
    <StatusBadge tone="neutral" label={t('locations.outsideMap')} />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {locations.map(location => (
        <SurfaceCard
          key={location.id}
          style={styles.card}
          onPress={() => onSelect(location)}
        >
          <LocationHeading
            location={location}
            userPosition={userPosition}
            accessory={!isOnMap(location) && outsideBadge}
          />
        </SurfaceCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  card: { justifyContent: 'center', width: 280, padding: spacing.md },
});

export default LocationStrip;

import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SurfaceCard, ThemedRefreshControl } from '../../components';
import { usePullToRefresh } from '../../hooks';
import type { Coordinates } from '../../platform';
import type { UnionLocation } from '../../services/api';
import { spacing } from '../../themes';
import LocationDetails from './LocationDetails';
import LocationHeading from './LocationHeading';

interface LocationListProps {
  locations: UnionLocation[];
  userPosition: Coordinates | null;
}

function LocationList({
  locations,
  userPosition,
}: LocationListProps): React.JSX.Element {
  const pullToRefresh = usePullToRefresh();

  return (
    <ScrollView
      contentContainerStyle={styles.list}
      refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
    >
      {locations.map(location => (
        <SurfaceCard key={location.id} outlined style={styles.card}>
          <LocationHeading location={location} userPosition={userPosition} />
          <LocationDetails location={location} />
        </SurfaceCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  card: { gap: spacing.lg },
});

export default LocationList;

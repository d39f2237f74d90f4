import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  LoadingRegion,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SegmentedTabs,
  Skeleton,
  StateView,
  TopBar,
} from '../../components';
import type { Coordinates } from '../../platform';
import { useListLocationsQuery } from '../../services/api';
import { sizes, spacing } from '../../themes';
import LocationList from './LocationList';
import LocationMap from './LocationMap';

const VIEWS = ['map', 'list'] as const;

function LocationsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const query = useListLocationsQuery();
  const [view, setView] = useState<(typeof VIEWS)[number]>('map');
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);
  const hasLocations = Boolean(query.currentData?.items.length);

  return (
    <ScreenLayout
      scrollable={!hasLocations}
      header={<TopBar title={t('locations.title')} />}
      contentStyle={styles.content}
    >
      <QueryView
        query={query}
        skeleton={
          <LoadingRegion>
            <Skeleton height={sizes.touchTarget} />
            <Skeleton height={440} />
          </LoadingRegion>
        }
        bannerStyle={styles.inset}
        isEmpty={() => !hasLocations}
        empty={
          <StateView
            illustration="map"
            title={t('locations.emptyTitle')}
            message={t('locations.emptyMessage')}
          />
        }
      >
        {({ items }) => (
          <>
            <OfflineBanner style={styles.inset} />
            <View style={styles.inset}>
              <SegmentedTabs
                options={VIEWS.map(value => ({
                  value,
                  label: t(`locations.views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            </View>
            {view === 'map' ? (
              <LocationMap
                locations={items}
                userPosition={userPosition}
                onUserPosition={setUserPosition}
              />
            ) : (
              <LocationList locations={items} userPosition={userPosition} />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  inset: { marginHorizontal: spacing.gutter },
});

export default LocationsScreen;

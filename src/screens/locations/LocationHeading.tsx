import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, RowContent } from '../../components';
import type { Coordinates } from '../../platform';
import type { UnionLocation } from '../../services/api';
import { computeDistanceMeters } from '../../services/map/projection';
import { spacing } from '../../themes';
import { locationKinds } from './location-kinds';

interface LocationHeadingProps {
  location: UnionLocation;
  userPosition: Coordinates | null;
  accessory?: React.ReactNode;
}

function LocationHeading({
  location,
  userPosition,
  accessory,
}: LocationHeadingProps): React.JSX.Element {
  const { t } = useTranslation();
  const kind = t(`locations.kinds.${location.kind}`);

  function describeDistance(from: Coordinates): string {
    const meters = computeDistanceMeters(from, location);
    const kilometers = Math.ceil(meters / 100) / 10;
    return t('locations.kindWithDistance', { kind, kilometers });
  }

  return (
    <View style={styles.heading}>
      <IconDisc {...locationKinds[location.kind]} />
      <RowContent
        title={location.name}
        subtitle={userPosition ? describeDistance(userPosition) : kind}
        accessory={accessory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default LocationHeading;

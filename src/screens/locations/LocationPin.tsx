import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ThemedIcon } from '../../components';
import { MARKER_SIZE } from '../../platform';
import type { LocationKind } from '../../services/api';
import { palette, tones, useTheme } from '../../themes';
import { locationKinds } from './location-kinds';

const PIN_PATH = 'M28 54C24 47 9 37 9 23a19 19 0 0 1 38 0c0 14-15 24-19 31z';

interface LocationPinProps {
  kind: LocationKind;
}

function LocationPin({ kind }: LocationPinProps): React.JSX.Element {
  const { colors } = useTheme();
  const { icon, tone } = locationKinds[kind];

  return (
    <View style={styles.pin}>
      <Svg
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        viewBox="0 0 56 56"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={PIN_PATH}
          fill={colors[tones[tone].stripe]}
          stroke={palette.brand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <ThemedIcon icon={icon} color="onAccent" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    paddingTop: 13,
  },
});

export default LocationPin;

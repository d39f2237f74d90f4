import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../themes';

const STRIPE_COUNT = 8;
const STRIPE_WIDTH = 45;
const HEIGHT = 32;

/** Overlays the top edge of a dark card, which must set `overflow: 'hidden'`. */
function Awning(): React.JSX.Element {
  return (
    <View aria-hidden style={styles.awning}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${STRIPE_COUNT * STRIPE_WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <Path
            key={index}
            d={`M${index * STRIPE_WIDTH} 0h${STRIPE_WIDTH}v9a1 1 0 0 1-${STRIPE_WIDTH} 0z`}
            fill={index % 2 === 0 ? palette.white : palette.accent}
            opacity={index % 2 === 0 ? 0.09 : 0.16}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  awning: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

export default Awning;

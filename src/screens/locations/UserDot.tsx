import React from 'react';
import Svg, { Circle } from 'react-native-svg';

import { MARKER_SIZE } from '../../platform';
import { useTheme } from '../../themes';

function UserDot(): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-28 -28 56 56">
      <Circle r={22} fill={colors.sky} opacity={0.3} />
      <Circle r={8} fill={colors.info} stroke={colors.card} strokeWidth={3} />
    </Svg>
  );
}

export default UserDot;

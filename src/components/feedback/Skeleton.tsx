import React, { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../../themes';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block. Reanimated skips the repetition when the system reduces motion. */
function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.card,
}: SkeletonProps): React.JSX.Element {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { height, width, borderRadius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

export default Skeleton;

import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Awning } from '../../components';
import { palette, radius } from '../../themes';

interface BrandSurfaceProps {
  /** False turns the surface grey, for an invalid card. */
  active?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

function BrandSurface({
  active = true,
  style,
  children,
}: BrandSurfaceProps): React.JSX.Element {
  return (
    <View style={[styles.surface, !active && styles.inactive, style]}>
      <Awning />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: palette.brand,
  },
  inactive: { backgroundColor: palette.brandInactive },
});

export default BrandSurface;

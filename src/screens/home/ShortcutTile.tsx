import React from 'react';
import { StyleSheet } from 'react-native';

import {
  IconDisc,
  SurfaceCard,
  ThemedText,
  type IconComponent,
} from '../../components';
import { useScaledWidth } from '../../hooks';
import { spacing, type Tone } from '../../themes';

const MINIMUM_TILE_WIDTH = 84;

interface ShortcutTileProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function ShortcutTile({
  icon,
  tone,
  label,
  onPress,
}: ShortcutTileProps): React.JSX.Element {
  const flexBasis = useScaledWidth(MINIMUM_TILE_WIDTH);

  return (
    <SurfaceCard onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <IconDisc icon={icon} tone={tone} size={42} />
      <ThemedText
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 13,
  },
});

export default ShortcutTile;

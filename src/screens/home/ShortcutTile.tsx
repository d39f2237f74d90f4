import React from 'react';
import { StyleSheet } from 'react-native';

import {
  IconDisc,
  SurfaceCard,
  ThemedText,
  type IconComponent,
} from '../../components';
import { spacing, type Tone } from '../../themes';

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
  return (
    <SurfaceCard onPress={onPress} style={styles.tile}>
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
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 13,
  },
});

export default ShortcutTile;

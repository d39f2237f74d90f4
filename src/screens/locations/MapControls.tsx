import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components';
import { palette, radius, sizes, spacing, useTheme } from '../../themes';

interface MapControlsProps {
  onZoom: (levelCount: number) => void;
  onLocate: () => Promise<void>;
}

function MapControls({
  onZoom,
  onLocate,
}: MapControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isLocating, setIsLocating] = useState(false);
  const groupStyle = [
    styles.group,
    { backgroundColor: colors.card, borderColor: colors.border },
  ];

  function locateUser(): void {
    setIsLocating(true);
    onLocate().finally(() => setIsLocating(false));
  }

  return (
    <View style={styles.controls}>
      <View style={groupStyle}>
        <IconButton
          icon={Plus}
          label={t('locations.zoomIn')}
          onPress={() => onZoom(1)}
        />
        <IconButton
          icon={Minus}
          label={t('locations.zoomOut')}
          onPress={() => onZoom(-1)}
        />
      </View>
      <View style={groupStyle}>
        {isLocating ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.info}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon={LocateFixed}
            label={t('locations.myLocation')}
            color="info"
            onPress={locateUser}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
  group: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});

export default MapControls;

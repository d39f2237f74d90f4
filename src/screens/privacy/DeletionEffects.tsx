import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import IdCard from 'lucide-react-native/icons/id-card';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, RowContent, SurfaceCard } from '../../components';
import { spacing } from '../../themes';

const EFFECTS = [
  { name: 'membership', icon: IdCard, tone: 'danger' },
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'kept', icon: Archive, tone: 'info' },
  { name: 'deadline', icon: Clock, tone: 'warning' },
] as const;

function DeletionEffects(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <SurfaceCard outlined style={styles.card}>
      {EFFECTS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.effect}>
          <IconDisc icon={icon} tone={tone} />
          <RowContent
            title={t(`privacy.deletion.effects.${name}.title`)}
            subtitle={t(`privacy.deletion.effects.${name}.text`)}
          />
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  effect: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
});

export default DeletionEffects;

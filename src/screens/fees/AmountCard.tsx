import React from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconDisc,
  SurfaceCard,
  ThemedText,
  type IconComponent,
} from '../../components';
import { spacing, type Tone } from '../../themes';
import { formatMoney } from '../../utils';

interface AmountCardProps {
  label: string;
  amount: string;
  note?: string;
  icon: IconComponent;
  tone: Tone;
}

function AmountCard({
  label,
  amount,
  note,
  icon,
  tone,
}: AmountCardProps): React.JSX.Element {
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.texts}>
        <ThemedText variant="caption" color="textMuted">
          {label}
        </ThemedText>
        <ThemedText variant="display">{formatMoney(amount)}</ThemedText>
        {note !== undefined && (
          <ThemedText variant="caption" color="textMuted">
            {note}
          </ThemedText>
        )}
      </View>
      <IconDisc icon={icon} tone={tone} size={48} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default AmountCard;

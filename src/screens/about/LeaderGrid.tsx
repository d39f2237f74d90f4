import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, SurfaceCard, ThemedText } from '../../components';
import { useScaledWidth } from '../../hooks';
import type { LeaderProfile } from '../../services/api';
import { spacing } from '../../themes';

/** Two columns on a phone; large text leaves one. */
const MINIMUM_CARD_WIDTH = 130;

function LeaderGrid({
  leaders,
}: {
  leaders: LeaderProfile[];
}): React.JSX.Element {
  const flexBasis = useScaledWidth(MINIMUM_CARD_WIDTH);

  return (
    <View style={styles.grid}>
      {leaders.map(({ id, name, role, photoUrl }) => (
        <SurfaceCard key={id} style={[styles.card, { flexBasis }]}>
          <Avatar ringed name={name} uri={photoUrl} size={80} />
          <View accessible>
            <ThemedText variant="bodyStrong" centered>
              {name}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted" centered>
              {role}
            </ThemedText>
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
});

export default LeaderGrid;

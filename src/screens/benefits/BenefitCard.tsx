import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard, ThemedIcon, ThemedText } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { BenefitSummary } from '../../services/api';
import { spacing } from '../../themes';
import PartnerLogo from './PartnerLogo';

function BenefitCard({
  benefit,
}: {
  benefit: BenefitSummary;
}): React.JSX.Element {
  const navigation = useStackNavigation();

  return (
    <SurfaceCard
      outlined
      onPress={() => navigation.navigate('Benefit', { benefitId: benefit.id })}
      style={styles.card}
    >
      <PartnerLogo url={benefit.logoUrl} size={64} />
      <View style={styles.texts}>
        <ThemedText variant="caption" color="textMuted">
          {benefit.category}
        </ThemedText>
        <ThemedText variant="bodyStrong">{benefit.partnerName}</ThemedText>
        <ThemedText variant="label" color="success">
          {benefit.discount}
        </ThemedText>
      </View>
      <ThemedIcon icon={ChevronRight} color="textMuted" size={20} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
});

export default React.memo(BenefitCard);

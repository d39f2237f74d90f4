import BadgePercent from 'lucide-react-native/icons/badge-percent';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SurfaceCard, ThemedIcon, ThemedText } from '../../components';
import type { BenefitSummary } from '../../services/api';
import { spacing, useTheme } from '../../themes';
import PartnerLogo from './PartnerLogo';

function BenefitOffer({
  benefit,
}: {
  benefit: BenefitSummary;
}): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <View style={[styles.row, styles.partner]}>
        <PartnerLogo url={benefit.logoUrl} size={80} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="heading">
            {benefit.partnerName}
          </ThemedText>
          <ThemedText color="textMuted">{benefit.category}</ThemedText>
        </View>
      </View>
      <SurfaceCard
        style={[styles.row, { backgroundColor: colors.successTint }]}
      >
        <View style={styles.texts}>
          <ThemedText variant="captionStrong" color="success">
            {t('benefits.memberDiscount')}
          </ThemedText>
          <ThemedText variant="heading">{benefit.discount}</ThemedText>
        </View>
        <ThemedIcon icon={BadgePercent} color="success" size={36} />
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  partner: { paddingVertical: spacing.xs },
  texts: { flex: 1, gap: 2 },
});

export default BenefitOffer;

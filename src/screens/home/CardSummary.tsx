import QrCode from 'lucide-react-native/icons/qr-code';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionDisc, ThemedText } from '../../components';
import { useMemberCard, useStackNavigation } from '../../hooks';
import { spacing } from '../../themes';
import BrandSurface from '../card/BrandSurface';
import { useCardProblems } from '../card/use-card-problems';
import CardValidity from './CardValidity';

/** Until the card has loaded once, it shows only the way to the card screen. */
function CardSummary(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const card = useMemberCard();
  const member = card?.member;
  const [problem] = useCardProblems(card);

  return (
    <BrandSurface active={!problem} style={styles.summary}>
      <View accessible style={styles.texts}>
        {member && (
          <ThemedText variant="caption" color="onBrandMuted">
            {t('card.registration')} {member.registrationNumber}
          </ThemedText>
        )}
        <ThemedText variant="heading" color="onBrand" numberOfLines={2}>
          {member?.name ?? t('card.title')}
        </ThemedText>
        {member && (
          <CardValidity problem={problem} cardExpiry={member.cardExpiry} />
        )}
      </View>
      <ActionDisc
        icon={QrCode}
        label={t('card.open')}
        onPress={() => navigation.navigate('MembershipCard')}
      />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingTop: 36,
    paddingBottom: 18,
    borderRadius: 20,
  },
  texts: { flex: 1, gap: 3 },
});

export default CardSummary;

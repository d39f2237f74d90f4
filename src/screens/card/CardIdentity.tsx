import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ThemedText } from '../../components';
import { useScaledWidth } from '../../hooks';
import type { MembershipCard } from '../../services/api';
import { radius, spacing } from '../../themes';
import { formatDate } from '../../utils';

// A longer name in the heading size would push the QR code off a small screen.
const MAXIMUM_HEADING_LENGTH = 32;
const MINIMUM_TEXT_WIDTH = 130;

interface CardIdentityProps {
  card: MembershipCard;
}

function CardIdentity({ card }: CardIdentityProps): React.JSX.Element {
  const { t } = useTranslation();
  const { member } = card;
  const flexBasis = useScaledWidth(MINIMUM_TEXT_WIDTH);
  const details = [
    { label: t('card.registration'), value: member.registrationNumber },
    { label: t('card.expiry'), value: formatDate(member.cardExpiry) },
  ];

  return (
    <View style={styles.identity}>
      <ThemedText variant="captionStrong" color="onBrandMuted">
        {card.unionName}
      </ThemedText>
      <View style={styles.holder}>
        <Avatar
          name={member.name}
          uri={member.photoUrl}
          size={68}
          borderRadius={radius.card}
        />
        <View style={[styles.holderTexts, { flexBasis }]}>
          <ThemedText
            variant={
              member.name.length > MAXIMUM_HEADING_LENGTH
                ? 'bodyStrong'
                : 'heading'
            }
            color="onBrand"
          >
            {member.name}
          </ThemedText>
          {member.jobTitle ? (
            <ThemedText color="onBrandMuted">{member.jobTitle}</ThemedText>
          ) : null}
          {member.company ? (
            <ThemedText color="onBrandMuted">{member.company}</ThemedText>
          ) : null}
        </View>
      </View>
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} accessible>
            <ThemedText variant="caption" color="onBrandMuted">
              {label}
            </ThemedText>
            <ThemedText variant="section" color="onBrand">
              {value}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: 36,
    paddingBottom: spacing.lg,
  },
  holder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  holderTexts: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 44 },
});

export default CardIdentity;

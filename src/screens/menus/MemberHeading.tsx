import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ThemedText } from '../../components';
import { useMemberCard } from '../../hooks';
import { spacing } from '../../themes';
import { formatDate } from '../../utils';

function MemberHeading(): React.JSX.Element | null {
  const { t } = useTranslation();
  const card = useMemberCard();

  if (!card) {
    return null;
  }
  const { member } = card;
  return (
    <View accessible style={styles.heading}>
      <Avatar name={member.name} uri={card.member.photoUrl} size={92} ringed />
      <ThemedText variant="heading" centered style={styles.name}>
        {member.name}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" centered>
        {t('card.registration')} {member.registrationNumber}
        {member.memberSince &&
          ` · ${t('menus.memberSince', { year: formatDate(member.memberSince, 'YYYY') })}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: spacing.xs },
  name: { marginTop: spacing.sm },
});

export default MemberHeading;

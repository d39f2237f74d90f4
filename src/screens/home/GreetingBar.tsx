import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Logo, ThemedText, Touchable } from '../../components';
import { useCurrentTime, useMemberCard, useStackNavigation } from '../../hooks';
import { sizes, spacing } from '../../themes';
import { getFirstName } from '../../utils';
import InboxBell from '../notifications/InboxBell';

const CLOCK_INTERVAL_MS = 60_000;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

function GreetingBar(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const card = useMemberCard();
  const hour = new Date(useCurrentTime(CLOCK_INTERVAL_MS)).getHours();
  const greeting = t(`home.greeting.${getDayPeriod(hour)}`);

  return (
    <View style={styles.bar}>
      {card ? (
        <Touchable
          aria-label={t('menus.restrictedArea')}
          onPress={() => navigation.navigate('RestrictedArea')}
        >
          <Avatar name={card.member.name} uri={card.member.photoUrl} />
        </Touchable>
      ) : (
        <Logo size={sizes.touchTarget} />
      )}
      <View accessible style={styles.texts}>
        <ThemedText variant="caption" color="textMuted">
          {card ? `${greeting},` : `${greeting}!`}
        </ThemedText>
        <ThemedText
          role="heading"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {card ? getFirstName(card.member.name) : t('home.welcome')}
        </ThemedText>
      </View>
      <InboxBell />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
});

export default GreetingBar;

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  IconDisc,
  RowContent,
  SurfaceCard,
  ThemedIcon,
} from '../../components';
import { useMemberCard, useStackNavigation } from '../../hooks';
import { spacing } from '../../themes';

const AVATAR_SIZE = 52;

function RestrictedAreaEntry(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const card = useMemberCard();

  return (
    <SurfaceCard
      onPress={() => navigation.navigate('RestrictedArea')}
      style={styles.entry}
    >
      {card ? (
        <Avatar
          name={card.member.name}
          uri={card.member.photoUrl}
          size={AVATAR_SIZE}
        />
      ) : (
        <IconDisc icon={UserRound} tone="success" size={AVATAR_SIZE} />
      )}
      <RowContent
        title={t('menus.restrictedArea')}
        subtitle={card?.member.name ?? t('menus.restrictedAreaSummary')}
      />
      <ThemedIcon icon={ChevronRight} color="textMuted" size={20} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default RestrictedAreaEntry;

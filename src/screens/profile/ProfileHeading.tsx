import Camera from 'lucide-react-native/icons/camera';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ThemedText, WriteButton } from '../../components';
import { useMemberCard, useStackNavigation } from '../../hooks';
import type { MemberProfileRead } from '../../services/api';
import { spacing } from '../../themes';
import { formatCpf } from '../../utils';

function ProfileHeading({
  profile,
}: {
  profile: MemberProfileRead;
}): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const photoUrl = useMemberCard()?.member.photoUrl;

  return (
    <View style={styles.heading}>
      <Avatar name={profile.name} uri={photoUrl} size={84} ringed />
      <ThemedText variant="caption" color="textMuted">
        CPF {formatCpf(profile.cpf)}
      </ThemedText>
      {!profile.hasPhoto && (
        <WriteButton
          compact
          variant="outline"
          icon={Camera}
          label={t('profile.addPhoto')}
          onPress={() => navigation.navigate('CardPhoto')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});

export default ProfileHeading;

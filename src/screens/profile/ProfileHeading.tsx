import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, ThemedText } from '../../components';
import { useMemberCard } from '../../hooks';
import type { MemberProfileRead } from '../../services/api';
import { spacing } from '../../themes';
import { formatCpf } from '../../utils';
import AddPhotoButton from './AddPhotoButton';

function ProfileHeading({
  profile,
}: {
  profile: MemberProfileRead;
}): React.JSX.Element {
  const photoUrl = useMemberCard()?.member.photoUrl;

  return (
    <View style={styles.heading}>
      <Avatar name={profile.name} uri={photoUrl} size={84} ringed />
      <ThemedText variant="caption" color="textMuted">
        CPF {formatCpf(profile.cpf)}
      </ThemedText>
      {!profile.hasPhoto && <AddPhotoButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});

export default ProfileHeading;

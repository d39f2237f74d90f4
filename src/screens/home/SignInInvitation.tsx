import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, ThemedText } from '../../components';
import { useStackNavigation } from '../../hooks';
import { spacing } from '../../themes';
import BrandSurface from '../card/BrandSurface';

function SignInInvitation(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <BrandSurface style={styles.invitation}>
      <View style={styles.texts}>
        <ThemedText variant="section" color="onBrand">
          {t('home.invitationTitle')}
        </ThemedText>
        <ThemedText variant="caption" color="onBrandMuted">
          {t('home.invitationMessage')}
        </ThemedText>
      </View>
      <PillButton
        compact
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 18,
    paddingTop: 42,
    paddingBottom: 18,
    borderRadius: 20,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
  button: { minWidth: 96 },
});

export default SignInInvitation;

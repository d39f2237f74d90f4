import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink, ThemedText } from '../../components';
import { useStackNavigation } from '../../hooks';
import { spacing } from '../../themes';

function BecomeMemberLink(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View style={styles.row}>
      <ThemedText color="textMuted">{t('application.invitation')}</ThemedText>
      <TextLink
        label={t('application.title')}
        onPress={() => navigation.navigate('BecomeMember')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

export default BecomeMemberLink;

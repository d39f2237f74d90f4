import CirclePlay from 'lucide-react-native/icons/circle-play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Logo,
  MenuRow,
  ScreenLayout,
  SectionHeading,
  ThemedText,
  TopBar,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import { usePlatform } from '../../platform';
import { spacing } from '../../themes';
import NotificationsSwitch from '../notifications/NotificationsSwitch';
import PrivacyRows from '../privacy/PrivacyRows';
import LanguageRow from './LanguageRow';
import ThemePicker from './ThemePicker';

function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appVersion } = usePlatform().config;

  return (
    <ScreenLayout header={<TopBar title={t('settings.title')} />}>
      <SectionHeading title={t('settings.theme')} />
      <ThemePicker />
      <View>
        <SectionHeading title={t('settings.preferences')} />
        <LanguageRow />
        <NotificationsSwitch />
        <MenuRow
          icon={CirclePlay}
          title={t('settings.replayTutorial')}
          onPress={() => navigation.navigate('TutorialReplay')}
        />
      </View>
      <View>
        <SectionHeading title={t('settings.privacy')} />
        <MenuRow
          icon={ShieldCheck}
          title={t('about.pages.privacy')}
          onPress={() => navigation.navigate('UnionPage', { slug: 'privacy' })}
        />
        <PrivacyRows />
      </View>
      <View style={styles.version}>
        <Logo size={36} />
        <ThemedText variant="caption" color="textMuted">
          {t('settings.version', { version: appVersion })}
        </ThemedText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, marginTop: 'auto' },
});

export default SettingsScreen;

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import QrCode from 'lucide-react-native/icons/qr-code';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionDisc } from '../components';
import ChannelsRow from '../screens/home/ChannelsRow';
import { spacing, useTheme } from '../themes';
import TabButton, { type TabName } from './TabButton';

/** The bar's height plus a margin. */
const DISC_OFFSET = 76;

/** The tab bar, with the channels row above it on Home and the card disc on the other tabs. */
function TabDock({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isHomeSelected = state.routes[state.index]?.name === 'Home';

  function selectTab(route: { key: string; name: string }): void {
    // Lists subscribe to this event with useScrollToTop.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <>
      {isHomeSelected && <ChannelsRow />}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            selected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
      {!isHomeSelected && (
        <ActionDisc
          floating
          icon={QrCode}
          label={t('card.open')}
          onPress={() => navigation.navigate('MembershipCard')}
          style={[styles.disc, { bottom: insets.bottom + DISC_OFFSET }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  disc: { position: 'absolute', right: spacing.gutter },
});

export default TabDock;

import BadgePercent from 'lucide-react-native/icons/badge-percent';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Menu from 'lucide-react-native/icons/menu';
import Newspaper from 'lucide-react-native/icons/newspaper';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon, ThemedText, Touchable } from '../components';
import { fonts, radius, spacing, useTheme } from '../themes';

const TAB_ICONS = {
  Home: House,
  News: Newspaper,
  Benefits: BadgePercent,
  Services: LayoutGrid,
  More: Menu,
};

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

function TabButton({
  name,
  selected,
  onPress,
}: TabButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = selected ? 'success' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          selected && { backgroundColor: colors.successTint },
        ]}
      >
        <ThemedIcon icon={TAB_ICONS[name]} color={color} />
      </View>
      <ThemedText
        variant="badge"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={selected ? styles.selectedLabel : styles.label}
      >
        {t(`tabs.${name}`)}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  label: { fontFamily: fonts.regular },
  selectedLabel: { fontFamily: fonts.bold },
});

export default TabButton;
